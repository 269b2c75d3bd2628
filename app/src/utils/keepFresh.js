import { onForeground } from "./appState";
import { useOnline } from "./connectivity";

/** Calls `load` now, on each return to the foreground and on reconnecting. Gives back a function that stops it. */
export function keepFresh(load) {
  load();
  const stops = [onForeground(load), useOnline.subscribe((online) => online && load())];
  return () => stops.forEach((stop) => stop());
}

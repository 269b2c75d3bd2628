import { useEffect, useState } from "react";
import { onForeground } from "./appState";

const MINUTE_MS = 60_000;

/** The present as a Date. It moves on as each minute begins, and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => onForeground(() => setNow(new Date())), []);
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}

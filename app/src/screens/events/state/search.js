import { useEffect } from "react";
import { searchItems, searchWords } from "../../../../../domain/search";

const SLICE_MS = 8;

const wordsByEvent = new WeakMap();

function wordsOf({ event }) {
  if (!wordsByEvent.has(event)) {
    wordsByEvent.set(event, searchWords(event.title, event.location, event.organizer, event.description));
  }
  return wordsByEvent.get(event);
}

export const searchEntries = (entries, typed) => searchItems(entries, typed, wordsOf);

/** Reads the events' words between frames, so that the first keystroke does not have to. */
export function usePreparedSearch(entries) {
  useEffect(() => {
    if (!entries) return undefined;
    let next = 0;
    let timer = setTimeout(function readSome() {
      const deadline = performance.now() + SLICE_MS;
      while (next < entries.length && performance.now() < deadline) wordsOf(entries[next++]);
      if (next < entries.length) timer = setTimeout(readSome);
    });
    return () => clearTimeout(timer);
  }, [entries]);
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { searchItems, searchWords } from "../../../../../domain/search";

const START_AFTER_MS = 300;
const SLICE_MS = 8;

const wordsByEvent = new WeakMap();

function wordsOf({ event }) {
  if (!wordsByEvent.has(event)) {
    wordsByEvent.set(event, searchWords(event.title, event.location, event.organizer, event.description));
  }
  return wordsByEvent.get(event);
}

export const searchEntries = (entries, typed) => searchItems(entries, typed, wordsOf);

function prepare(entries) {
  let next = 0;
  let timer = setTimeout(function readSome() {
    const deadline = performance.now() + SLICE_MS;
    while (next < entries.length && performance.now() < deadline) wordsOf(entries[next++]);
    if (next < entries.length) timer = setTimeout(readSome);
  }, START_AFTER_MS);
  return () => clearTimeout(timer);
}

/** Once the screen is shown, reads the events' words between frames, so that the first keystroke does not have to. */
export function usePreparedSearch(entries) {
  useFocusEffect(useCallback(() => prepare(entries ?? []), [entries]));
}

import { useEffect } from "react";
import { refreshWeek } from "../../dining/store";
import { loadNewestListings } from "../../market/store";

const PAUSE_MS = 1500;

/** Soon after Home is `upToDate`, saves the week's menus and the newest listings, so that they are there offline. */
export function useFetchAhead(upToDate) {
  useEffect(() => {
    if (!upToDate) return undefined;
    // Each tab shows its own failure when it is opened.
    const timer = setTimeout(() => Promise.allSettled([refreshWeek(), loadNewestListings()]), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [upToDate]);
}

import { createPersistedStore } from "../../../utils/storage";
import { createCalendarFeed, deleteCalendarFeed, fetchCalendarFeed } from "../api";

const NO_FEED = { createdAt: null };

/** The server gives a feed's `url` only when it is made, so a feed made on another device has none here. */
export const useCalendarFeed = createPersistedStore("calendarFeed", () => ({ feed: NO_FEED }), { personal: ["feed"] });

export async function refreshCalendarFeed() {
  const known = useCalendarFeed.getState().feed;
  const feed = await fetchCalendarFeed();
  if (useCalendarFeed.getState().feed === known && feed.createdAt !== known.createdAt)
    useCalendarFeed.setState({ feed });
}

export async function renewCalendarFeed() {
  useCalendarFeed.setState({ feed: await createCalendarFeed() });
}

export async function revokeCalendarFeed() {
  await deleteCalendarFeed();
  useCalendarFeed.setState({ feed: NO_FEED });
}

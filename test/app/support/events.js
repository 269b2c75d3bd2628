export const CONCERT = {
  id: "00000000-0000-4000-8000-0000000000e1",
  title: "Winter concert",
  description: "The choir and the brass band.",
  category: "arts_music",
  start: "2090-01-06T00:00:00.000Z",
  end: "2090-01-06T02:00:00.000Z",
  endKnown: true,
  location: "Chapel",
  imageUrl: "/pictures/show-1.webp",
  sourceType: "campus",
  sourceUrl: "https://events.example.edu/concert",
  status: "approved",
};

export const listOf = (...items) => ({ items, nextCursor: null });

/** What the server answers on a campus whose only event is the concert. */
export const EVENT_ANSWERS = {
  "GET /events/months": listOf({ month: "2090-01", version: "a" }),
  "GET /events/months/2090-01": { month: "2090-01", version: "a", ...listOf(CONCERT) },
  [`GET /events/${CONCERT.id}`]: CONCERT,
  "GET /saves": listOf(),
  [`PUT /saves/${CONCERT.id}`]: "",
  [`DELETE /saves/${CONCERT.id}`]: "",
  "GET /me/calendar-feed": { createdAt: null },
  "GET /announcements": listOf(),
};

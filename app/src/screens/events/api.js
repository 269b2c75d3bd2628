import { http } from "../../utils/http";

const NOT_MODIFIED = 304;
const SAVES_PER_PAGE = 500;

const eventPath = (id) => `/events/${encodeURIComponent(id)}`;

export const fetchMonthVersions = async () => (await http.get("/events/months")).items;

export const fetchMonth = (month) => http.get(`/events/months/${month}`, { timeout: 60_000 });

export const fetchEvent = (id) => http.get(eventPath(id));

export const calendarFileUrl = (id) => http.getUri({ url: `${eventPath(id)}/calendar.ics` });

async function fetchLaterSaves(cursor) {
  if (!cursor) return [];
  const { items, nextCursor } = await http.get("/saves", { params: { cursor, limit: SAVES_PER_PAGE } });
  return [...items, ...(await fetchLaterSaves(nextCursor))];
}

/** Resolves to null while `knownTag` holds. Personal answers stay out of the HTTP cache, so this keeps its own ETag. */
export async function fetchSaves(knownTag) {
  const page = await http.get("/saves", {
    params: { limit: SAVES_PER_PAGE },
    headers: { "If-None-Match": knownTag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    transformResponse: [
      ...http.defaults.transformResponse,
      (body, headers, status) => (status === NOT_MODIFIED ? null : { ...body, tag: headers.get("ETag") }),
    ],
  });
  if (!page) return null;
  return {
    events: [...page.items, ...(await fetchLaterSaves(page.nextCursor))],
    tag: page.nextCursor ? null : page.tag,
  };
}

export const sendSave = (id, saved) => (saved ? http.put(`/saves/${id}`) : http.delete(`/saves/${id}`));

export const submitEvent = (submission) => http.post("/events", submission);

export const withdrawEvent = (id) => http.delete(eventPath(id));

export const fetchSubmissions = (cursor) => http.get("/me/submissions", { params: { cursor } });

export const fetchCalendarFeed = () => http.get("/me/calendar-feed");

export const createCalendarFeed = () => http.post("/me/calendar-feed");

export const deleteCalendarFeed = () => http.delete("/me/calendar-feed");

import { serverUrl } from "../../utils/config";
import { http } from "../../utils/http";

async function fetchEveryPage(path, params) {
  const { items, nextCursor } = await http.get(path, { params: { limit: 200, ...params } });
  return nextCursor ? [...items, ...(await fetchEveryPage(path, { ...params, cursor: nextCursor }))] : items;
}

const threadPath = (id) => `/threads/${encodeURIComponent(id)}`;

export const openSocket = () => new WebSocket(`${serverUrl.replace(/^http/, "ws")}/ws`);

export const fetchThreads = () => fetchEveryPage("/threads");

export const fetchThread = (id) => http.get(threadPath(id));

export const postThread = (listingId) => http.post("/threads", { listingId });

export const fetchMessagesAfter = (id, after) => fetchEveryPage(`${threadPath(id)}/messages`, { after });

/** One page, newest first. Without `before` it is the thread's last. */
export const fetchMessagesBefore = (id, before) =>
  http.get(`${threadPath(id)}/messages`, { params: { order: "newest", limit: 50, before } });

export const putReadMark = (id, seq) => http.put(`${threadPath(id)}/read`, { seq });

export const fetchMailSetting = () => http.get("/me/message-mail");

export const putMailSetting = (enabled) => http.put("/me/message-mail", { enabled });

import { http } from "../../utils/http";

const pageOf = (path, params) => (cursor) => http.get(path, { params: { ...params, cursor } });
const saveAt = (path) => (id, values) => (id ? http.put(`${path}/${id}`, values) : http.post(path, values));

export const postReport = (report) => http.post("/reports", report);

export const fetchBlocks = () => http.get("/blocks");
export const postBlock = (blockedId) => http.post("/blocks", { blockedId });
export const deleteBlock = (blockedId) => http.delete(`/blocks/${blockedId}`);

export const fetchCounts = () => http.get("/moderation/counts");
export const fetchPendingEvents = pageOf("/moderation/events");
export const fetchReports = pageOf("/moderation/reports");
export const fetchLog = (action, cursor) => pageOf("/moderation/log", { action })(cursor);

export const decideOnEvent = (id, action, body) => http.post(`/moderation/events/${id}/${action}`, body);
export const decideOnReport = (id, action) => http.post(`/moderation/reports/${id}/${action}`);
export const undoDecision = (id) => http.post(`/moderation/log/${id}/undo`);
export const putCategory = (id, category) => http.put(`/moderation/events/${id}/category`, { category });

export const fetchAllAnnouncements = pageOf("/moderation/announcements");
export const saveAnnouncement = saveAt("/moderation/announcements");
export const deleteAnnouncement = (id) => http.delete(`/moderation/announcements/${id}`);

export const saveLink = saveAt("/moderation/links");
export const deleteLink = (id) => http.delete(`/moderation/links/${id}`);
export const putLinkOrder = (ids) => http.put("/moderation/links/order", { ids });

export const fetchSourceHealth = () => http.get("/moderation/sources");

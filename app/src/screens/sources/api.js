import { http } from "../../utils/http";

export const fetchSources = async () => (await http.get("/moderation/sources")).items;

export const runSource = (id) => http.post(`/moderation/sources/${id}/run`);

import { http } from "../../utils/http";

export const fetchAnnouncements = async () => (await http.get("/announcements")).items;

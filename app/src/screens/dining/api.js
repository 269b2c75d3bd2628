import { http } from "../../utils/http";

export const fetchMenu = (date) => http.get("/menu", { params: { date } });

export const fetchMenuVersions = async (from) => (await http.get("/menu/week", { params: { from } })).items;

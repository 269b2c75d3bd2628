import { http } from "../../utils/http";

export const fetchMenu = (date) => http.get("/menu", { params: { date } });

import { http } from "../../utils/http";

export const fetchCampus = () => http.get("/campus");

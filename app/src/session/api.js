import { http } from "../utils/http";

export const fetchMe = () => http.get("/me");

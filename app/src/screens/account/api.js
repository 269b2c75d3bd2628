import { http } from "../../utils/http";

/** `address` is `{ email }` or `{ phone }`. */
export const requestSignInCode = (address) => http.post("/auth/code", address);

export const createSession = (answer) => http.post("/auth/session", answer);

export const deleteSession = () => http.delete("/auth/session");

export const deleteAllSessions = () => http.delete("/auth/sessions");

export const patchMe = (profile) => http.patch("/me", profile);

export const deleteMe = () => http.delete("/me");

export const requestPhoneCode = (address) => http.post("/me/phone/code", address);

export const putPhone = (answer) => http.put("/me/phone", answer);

export const deletePhone = () => http.delete("/me/phone");

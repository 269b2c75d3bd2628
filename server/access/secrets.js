import { hash, randomBytes } from "node:crypto";

/** 256 random bits, safe in a header or an address. */
export const newToken = () => randomBytes(32).toString("base64url");

export const hashSecret = (secret) => hash("sha256", secret, "base64url");

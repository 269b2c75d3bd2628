import { hash } from "node:crypto";

/** A short, stable fingerprint of any JSON value. */
export const digest = (value) => hash("sha256", JSON.stringify(value), "base64url").slice(0, 22);

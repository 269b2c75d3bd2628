import { create } from "zustand";

/** The bearer token that calls carry, or null. Only the session sets it. */
export const useToken = create(() => null);

export const bearer = (token) => (token ? `Bearer ${token}` : undefined);

import { useEffect } from "react";
import { builtInCampus, serverUrl } from "../../utils/config";
import { keepFresh } from "../../utils/keepFresh";
import { createPersistedStore } from "../../utils/storage";
import { fetchCampus } from "./api";

const isLink = (link) => typeof link?.label === "string" && typeof link.value === "string";
const isCampus = (campus) =>
  typeof campus?.timeZone === "string" && Array.isArray(campus.links) && campus.links.every(isLink);

/** `campus` is what GET /campus gives. The navigator holds back every screen but Campus until it is known. */
export const useCampus = createPersistedStore("campus", () => ({ campus: builtInCampus }), {
  device: ["campus"],
  checks: { campus: isCampus },
});

export const useTimeZone = () => useCampus((state) => state.campus?.timeZone);

/** Outside a screen this is undefined until the first answer on a first visit to the web app. */
export const getTimeZone = () => useCampus.getState().campus?.timeZone;

/** The public address of a page of the app, such as `events/${id}`, for sharing. */
export const linkTo = (path) =>
  `${(useCampus.getState().campus?.publicUrl ?? serverUrl).replace(/\/$/, "")}/app/${path}`;

export async function refreshCampus() {
  useCampus.setState({ campus: await fetchCampus() });
}

export function useCampusUpdates() {
  // A screen that lacks the campus shows the failure itself.
  useEffect(() => keepFresh(() => refreshCampus().catch(() => {})), []);
}

import { toMillis } from "../../../../domain/time";
import { createPersistedStore } from "../../utils/storage";
import { fetchAnnouncements } from "./api";

export const useHome = createPersistedStore("home", () => ({ announcements: [], noticeSeen: false }), {
  device: ["announcements", "noticeSeen"],
  checks: { announcements: (saved) => saved.every((announcement) => announcement?.postedAt) },
});

export const markNoticeSeen = () => useHome.setState({ noticeSeen: true });

/** Saved announcements expire offline too. */
export const useAnnouncements = (now) =>
  useHome((home) => home.announcements).filter(({ expiresAt }) => !expiresAt || toMillis(expiresAt) > toMillis(now));

export async function refreshAnnouncements() {
  useHome.setState({ announcements: await fetchAnnouncements() });
}

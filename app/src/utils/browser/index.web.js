import { isWebAddress } from "./isWebAddress";

/** A new tab with no handle on ours; expo-web-browser would open a small pop-up that keeps one. */
export async function openInBrowser(url) {
  if (isWebAddress(url)) window.open(url, "_blank", "noopener,noreferrer");
}

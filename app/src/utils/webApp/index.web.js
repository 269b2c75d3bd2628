import { InteractionManager } from "react-native";
import { Workbox } from "workbox-window";
import { onForeground } from "../appState";
import { checkConnectivity } from "../connectivity";
import { offerNewVersions } from "./newVersions";

const FRAME_MS = 16;
const PICTURE_PATH = /^\/(pictures|media)\//;

// Offline these calls fail, and are made again at the next visit.
const ignore = () => {};

/** On a first visit some pictures load before the worker can keep them, so they are passed through it again. */
function keepEarlyPictures() {
  const controlledAt = performance.now();
  const isEarlyPicture = ({ name, startTime }) => startTime < controlledAt && PICTURE_PATH.test(new URL(name).pathname);
  const keep = (entries) =>
    entries
      .getEntries()
      .filter(isEarlyPicture)
      .forEach(({ name }) => fetch(name).catch(ignore));
  new PerformanceObserver(keep).observe({ type: "resource", buffered: true });
}

async function registerWorker() {
  // The whole origin, so that the bare address opens offline as well.
  const worker = new Workbox("/app/sw.js", { scope: "/" });
  if (!navigator.serviceWorker.controller) {
    navigator.serviceWorker.addEventListener("controllerchange", keepEarlyPictures, { once: true });
  }
  offerNewVersions(worker);
  await worker.register();
  onForeground(() => worker.update().catch(ignore));
}

/** Makes the page behave as an installed app: it reopens offline and picks up new versions. */
export function startWebApp() {
  // Without a deadline, a list draws further rows only when the browser is idle, which a busy one may never be.
  InteractionManager.setDeadline(FRAME_MS);
  // Where there is a Network Information API netinfo listens only to that, and it can miss these.
  window.addEventListener("online", checkConnectivity);
  window.addEventListener("offline", checkConnectivity);
  // Browsers offer no service workers on plain http, other than for localhost.
  if (navigator.serviceWorker) registerWorker().catch(ignore);
}

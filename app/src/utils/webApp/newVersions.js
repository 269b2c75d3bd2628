import { onForeground } from "../appState";
import { toast } from "../toast";

/**
 * Offers each new version that `worker`, a Workbox, has downloaded. One that is not taken up stays waiting, and the
 * browser starts it once the app has been closed.
 */
export function offerNewVersions(worker) {
  let ownWorker = navigator.serviceWorker.controller;
  let isOutdated = false;
  let expectsReload = false;
  const isReplaced = () => navigator.serviceWorker.controller !== ownWorker;

  function update() {
    expectsReload = true;
    if (isReplaced()) window.location.reload();
    else worker.messageSkipWaiting();
  }

  function offer() {
    isOutdated = true;
    toast("A new version of Belltower is ready.", { action: { label: "Update", onPress: update } });
  }

  // The browser can put a takeover off for minutes, and by then the student is in the middle of something else.
  for (const input of ["pointerdown", "keydown"]) window.addEventListener(input, () => (expectsReload = false), true);

  worker.addEventListener("waiting", offer);
  worker.addEventListener("controlling", () => {
    // A first visit gets its worker only now.
    ownWorker ??= navigator.serviceWorker.controller;
    if (expectsReload) window.location.reload();
    else if (isReplaced()) offer();
  });
  onForeground(() => isOutdated && offer());
}

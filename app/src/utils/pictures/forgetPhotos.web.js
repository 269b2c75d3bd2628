/** Empties the service worker's cache of /media. Browsers offer no such cache on plain http. */
export const forgetPhotos = async () => window.caches?.delete("photos");

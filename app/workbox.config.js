const path = require("node:path");

const dist = path.join(__dirname, "dist");
const WEEK_SECONDS = 7 * 24 * 60 * 60;

const pictureCache = (cacheName, maxEntries) => ({
  cacheName,
  matchOptions: { ignoreVary: true },
  expiration: {
    maxEntries,
    maxAgeSeconds: 4 * WEEK_SECONDS,
    purgeOnQuotaError: true,
    matchOptions: { ignoreVary: true },
  },
});

// The service worker keeps the app's files and pictures. Data is kept by the app's own stores.
module.exports = {
  globDirectory: dist,
  globPatterns: ["index.html", "manifest.json", "favicon.ico", "_expo/**/*.{js,css}", "assets/**/*"],
  // The default leaves out node_modules, where Expo puts the icon font.
  globIgnores: ["assets/node_modules/@react-navigation/**"],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
  swDest: path.join(dist, "sw.js"),
  mode: "production",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  navigateFallback: "index.html",
  navigateFallbackAllowlist: [/^\/(app(\/[^.?]*)?)?(\?|$)/],
  runtimeCaching: [
    {
      urlPattern: ({ url }) => url.pathname.startsWith("/pictures/"),
      handler: "StaleWhileRevalidate",
      options: pictureCache("pictures", 100),
    },
    {
      // The server is asked first, and its 404 replaces the copy, so a hidden photo does not come back offline.
      urlPattern: ({ url }) => url.pathname.startsWith("/media/"),
      handler: "NetworkFirst",
      options: {
        ...pictureCache("photos", 300),
        networkTimeoutSeconds: 8,
        cacheableResponse: { statuses: [200, 404] },
      },
    },
  ],
};

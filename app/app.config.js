const path = require("node:path");
const { version } = require("./package.json");

const BRAND = "#5565E6";
const PHOTO_REASON = "Belltower uses the photos you choose for your listings and events.";

const shared = { name: "Belltower", slug: "belltower", scheme: "belltower", version, userInterfaceStyle: "automatic" };

// One web build serves any campus, so it takes nothing from settings.
const webApp = {
  ...shared,
  web: { output: "single", favicon: "./src/assets/favicon.png" },
  experiments: { baseUrl: "/app" },
};

const plugins = [
  ["expo-splash-screen", { image: "./src/assets/splash-icon.png", imageWidth: 180, backgroundColor: BRAND }],
  ["expo-image-picker", { photosPermission: PHOTO_REASON, cameraPermission: false, microphonePermission: false }],
  ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  // Listed before the plugin that it corrects, since changes to a native file run in reverse order.
  "./plugins/withoutRemotePush",
  ["expo-notifications", { icon: "./src/assets/notification-icon.png", color: BRAND }],
  "./plugins/withRoomForCaches",
];

function phoneApp({ campus, publicUrl, links, smsGateway, app = {}, folder }) {
  // Not allowedEmails: anyone who has the app can read what is built into it.
  const { name, timeZone, contactEmail, emailDomains } = campus;
  const host = new URL(publicUrl).hostname;
  const ownIcon = app.icon && path.resolve(folder, app.icon);
  const sharedLinks = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host, pathPrefix: "/app/" }],
  };

  return {
    ...shared,
    name: app.name ?? shared.name,
    platforms: ["ios", "android"],
    icon: ownIcon ?? "./src/assets/icon.png",
    plugins,
    ios: {
      bundleIdentifier: app.id,
      buildNumber: app.buildNumber?.toString(),
      appleTeamId: app.appleTeamId,
      associatedDomains: app.appleTeamId && [`applinks:${host}`],
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: app.id,
      versionCode: app.buildNumber,
      adaptiveIcon: { foregroundImage: ownIcon ?? "./src/assets/adaptive-icon.png", backgroundColor: BRAND },
      intentFilters: app.androidFingerprints && [sharedLinks],
      // Saved messages and allergens stay on the phone.
      allowBackup: false,
      // Without it Android 12 and later may hold a reminder back for as long as an hour.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    extra: {
      serverUrl: publicUrl,
      localPort: process.env.BELLTOWER_LOCAL_PORT,
      campus: {
        name,
        timeZone,
        contactEmail,
        emailDomains,
        publicUrl,
        smsSignIn: Boolean(smsGateway),
        links: links.map((link, index) => ({ id: `built-in-${index}`, sortOrder: index, ...link })),
      },
    },
  };
}

module.exports = () => {
  if (process.env.BELLTOWER_WEB) return webApp;
  const { readSettings } = require("../server/settings/index.js");
  return phoneApp(readSettings(process.env.BELLTOWER_SETTINGS ?? path.resolve(__dirname, "../belltower.json")));
};

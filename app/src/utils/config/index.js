import Constants from "expo-constants";

const { extra = {}, hostUri } = Constants.expoConfig;

/** In development the server runs on the computer that Expo is served from. */
export const serverUrl =
  hostUri && extra.localPort ? `http://${hostUri.split(":")[0]}:${extra.localPort}` : extra.serverUrl;

/** The campus as its settings described it at build time, for a first launch with no network. */
export const builtInCampus = extra.campus ?? null;

import account from "./account";
import campus from "./campus";
import chat from "./chat";
import dining from "./dining";
import events from "./events";
import home from "./home";
import market from "./market";
import moderation from "./moderation";
import sources from "./sources";

/**
 * Each area's file may give:
 * - `tab`: `{ name, path, icon, component }`, where `icon` is an Ionicon that has an outline form
 * - `screens`: `[{ name, path, title, load: () => import(…), access?, keepsInput? }]`; see AccountGate for the last two
 * - `useStartUp`: a hook that is mounted, once the session and navigator are ready, for as long as the app runs
 */
export const areas = [home, events, dining, market, campus, chat, account, moderation, sources];

export const tabs = areas.flatMap((area) => area.tab ?? []);

export const screens = areas.flatMap((area) =>
  (area.screens ?? []).map((screen) => ({ tab: area.tab?.name, ...screen })),
);

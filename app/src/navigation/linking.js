import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { serverUrl } from "../utils/config";
import { screens, tabs } from "./routes";

const BASE = "/app";
const LEADING_BASE = /^\/?app(?=[/?]|$)/;

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path ?? name]));

function readPath(path, config) {
  try {
    return getStateFromPath(path.replace(LEADING_BASE, ""), config);
  } catch {
    // A link that was cut in the middle of an escape.
    return undefined;
  }
}

/** A screen opened from a link gets its area's tab beneath it, so that Back has somewhere to go. */
function stateFor(path, config) {
  const route = readPath(path, config)?.routes.at(-1) ?? { name: "NotFound" };
  if (route.name === "Tabs") return { routes: [route] };
  const tab = screens.find(({ name }) => name === route.name)?.tab ?? "Home";
  return { index: 1, routes: [{ name: "Tabs", state: { routes: [{ name: tab }] } }, route] };
}

// The navigator puts a route's own `path` back in the address bar as it is, so that needs the base too.
const withBase = (state) => ({
  ...state,
  routes: state.routes.map((route) => ({
    ...route,
    ...(route.path !== undefined && { path: `${BASE}/${route.path.replace(/^\//, "")}` }),
    ...(route.state && { state: withBase(route.state) }),
  })),
});

export const linking = {
  prefixes: [Linking.createURL("/"), "belltower://", serverUrl],
  config: {
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens), NotFound: "*" },
  },
  getStateFromPath: (path, config) => withBase(stateFor(path, config)),
  getPathFromState: (state, config) => BASE + getPathFromState(state, config),
};

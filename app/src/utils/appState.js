import { AppState } from "react-native";

function onAppState(matches, listener) {
  const subscription = AppState.addEventListener("change", (state) => matches(state) && listener());
  return () => subscription.remove();
}

/** Calls `listener` whenever the app returns to the front. Gives back a function that stops it. */
export const onForeground = (listener) => onAppState((state) => state === "active", listener);

export const onBackground = (listener) => onAppState((state) => state !== "active", listener);

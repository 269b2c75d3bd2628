import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

/** Text in bars, buttons and fields grows with the reader's setting up to this. Text for reading has no limit. */
export const LARGEST_CONTROL_TEXT = 2;

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => rules` into a hook. The sheet is built once per theme, however many rows use it. */
export function defineStyles(rulesFor) {
  const sheets = new WeakMap();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(rulesFor(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

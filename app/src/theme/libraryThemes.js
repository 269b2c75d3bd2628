import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { Platform } from "react-native";
import { configureFonts, DefaultTheme as base } from "react-native-paper";

// On the web Paper asks for Roboto, while the rest of the app is set in the system's face.
const fonts = configureFonts({ config: Platform.select({ web: { fontFamily: "System" } }) });

export function paperTheme({ dark, colors }, reducedMotion) {
  return {
    ...base,
    dark,
    mode: "exact",
    fonts,
    animation: { scale: reducedMotion ? 0 : 1 },
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.card,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.action,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.action,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.fieldOutline,
      outline: colors.fieldOutline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level1: colors.card, level2: colors.card, level3: colors.card },
    },
  };
}

export function navigatorTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.emergency,
    },
  };
}

import { Platform } from "react-native";
import { defineStyles } from "../../theme";

export default defineStyles(({ scale, sideways, wide }) => ({
  // A browser restyles a whole tab when an inherited value changes, as the navigator's pointer events do.
  scene: { flex: 1, pointerEvents: "auto" },
  // On the web the other tabs stay in the page, where the Tab key would walk through them. Unlike `visibility`
  // and `display`, this hides them and keeps their layout for the next visit.
  behind: Platform.select({ web: { contentVisibility: "hidden" }, default: {} }),
  icon: { height: scale(27) },
  label: {
    ...Platform.select({ web: { fontFamily: "System" } }),
    fontSize: scale(11.5),
    lineHeight: scale(16),
    fontWeight: "600",
    ...(!(sideways && wide) && { marginHorizontal: -5 }),
    maxWidth: scale(90),
  },
}));

import { Platform } from "react-native";
import { defineStyles } from "../../theme";

export default defineStyles(({ scale }) => ({
  scene: { flex: 1 },
  // On the web the other tabs stay in the page, where the Tab key would walk through them.
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }),
  icon: { height: scale(27) },
  label: {
    ...Platform.select({ web: { fontFamily: "System" } }),
    fontSize: scale(11.5),
    lineHeight: scale(16),
    fontWeight: "600",
    marginHorizontal: -5,
    maxWidth: scale(90),
  },
}));

import { defineStyles } from "../../../theme";

export default defineStyles(({ colors }) => ({
  area: { flex: 1, overflow: "hidden" },
  indicator: {
    position: "absolute",
    top: -40,
    alignSelf: "center",
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.25)",
    pointerEvents: "none",
  },
}));

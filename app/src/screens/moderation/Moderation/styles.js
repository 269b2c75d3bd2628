import { defineStyles } from "../../../theme";

export default defineStyles(({ card, gap, largeText, scale }) => ({
  queues: { flexDirection: largeText ? "column" : "row", gap },
  tile: { ...card, flex: largeText ? undefined : 1, gap: scale(12), padding: scale(16) },
  figure: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));

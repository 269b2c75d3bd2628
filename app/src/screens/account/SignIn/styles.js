import { defineStyles } from "../../../theme";

export default defineStyles(({ gap, gutter, scale, wide }) => ({
  backdrop: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
  glow: { position: "absolute", width: scale(280), height: scale(280), borderRadius: scale(140), opacity: 0.22 },
  upperGlow: { top: -scale(160), right: -scale(150) },
  lowerGlow: { bottom: -scale(170), left: -scale(130) },
  // On a phone the card stays high, clear of the keyboard.
  page: { flexGrow: 1, alignItems: "center", justifyContent: wide ? "center" : "flex-start", padding: gutter },
  close: { position: "absolute", top: scale(8), left: gutter, zIndex: 1 },
  column: { width: "100%", maxWidth: scale(380), gap },
  brand: { alignItems: "center", paddingVertical: scale(3) },
  roomyBrand: { paddingVertical: scale(12) },
  mark: { width: scale(84), height: scale(84) },
  name: { textTransform: "uppercase", letterSpacing: 1.5 },
  card: { padding: scale(20), borderRadius: scale(20) },
  keep: { paddingHorizontal: 0, paddingVertical: 0 },
}));

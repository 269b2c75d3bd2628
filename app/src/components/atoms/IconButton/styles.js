import { defineStyles } from "../../../theme";

export default defineStyles(({ colors, target }) => ({
  button: { width: target, height: target, borderRadius: target / 2, alignItems: "center", justifyContent: "center" },
  tinted: { backgroundColor: colors.tint },
  filled: { backgroundColor: colors.brandGradient[0] },
  header: { backgroundColor: colors.onBrandTint },
  badge: { position: "absolute", top: -2, right: -4 },
}));

import { defineStyles } from "../../../theme";

export default defineStyles(({ colors }) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.divider },
  image: { position: "absolute", inset: 0 },
}));

import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  thumbnail: { width: scale(60), alignSelf: "flex-start" },
  status: { gap: scale(4), marginTop: scale(4) },
}));

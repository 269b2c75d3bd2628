import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  section: { gap: scale(6) },
}));

import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  undo: { alignSelf: "center", marginRight: scale(6) },
}));

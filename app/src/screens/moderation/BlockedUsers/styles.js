import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  unblock: { alignSelf: "center", marginRight: scale(6) },
}));

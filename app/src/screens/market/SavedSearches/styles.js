import { defineStyles } from "../../../theme";

export default defineStyles(({ scale }) => ({
  count: { alignSelf: "flex-start" },
  remove: { alignSelf: "center", marginRight: scale(4) },
}));

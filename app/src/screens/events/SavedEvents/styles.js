import { defineStyles } from "../../../theme";

export default defineStyles(({ gap }) => ({
  feed: { marginBottom: gap },
}));

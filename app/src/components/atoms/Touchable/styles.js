import { defineStyles } from "../../../theme";

export default defineStyles(({ target }) => ({
  target: { minWidth: target, minHeight: target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
}));

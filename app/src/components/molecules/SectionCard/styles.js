import { defineStyles } from "../../../theme";

export default defineStyles(({ card, scale }) => ({
  card: { ...card, gap: scale(12), padding: scale(16) },
}));

import { Platform } from "react-native";
import { defineStyles } from "../../../theme";

export default defineStyles(({ card, colors, content, fieldFontSize, gap, gutter, scale, target, wide }) => {
  const fieldLine = Math.round(fieldFontSize * 1.35);
  return {
    fill: { flex: 1 },

    listing: {
      ...card,
      flexDirection: "row",
      alignItems: "center",
      gap,
      padding: scale(8),
      paddingRight: gutter,
      marginBottom: scale(4),
    },
    photo: { width: scale(48), height: scale(48), borderRadius: scale(10) },
    listingWords: { flex: 1, gap: scale(3) },

    opening: { flexGrow: 1, justifyContent: "flex-end" },
    openers: { justifyContent: "center" },

    messages: { ...content, paddingVertical: gap },
    toLatest: {
      position: "absolute",
      right: gutter,
      bottom: gutter,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
      boxShadow: card.boxShadow,
    },
    row: { alignItems: "flex-start", paddingTop: gap },
    ownRow: { alignItems: "flex-end" },
    continuedRow: { paddingTop: scale(3) },
    mark: { alignSelf: "stretch", paddingTop: scale(6), paddingBottom: gap },
    bubble: {
      ...card,
      maxWidth: wide ? "65%" : "82%",
      borderRadius: scale(18),
      paddingVertical: scale(8),
      paddingHorizontal: gutter,
    },
    unsentBubble: { borderWidth: 1, borderColor: colors.danger },
    spokenOnly: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
    receipt: { paddingTop: scale(5), textAlign: "right" },
    unsentActions: { flexDirection: "row" },

    composer: { flexDirection: "row", alignItems: "flex-end", gap: scale(8) },
    field: {
      flex: 1,
      minWidth: 0,
      minHeight: target,
      maxHeight: target + 4 * fieldLine,
      paddingHorizontal: scale(13),
      paddingTop: (target - fieldLine) / 2 - 1,
      paddingBottom: (target - fieldLine) / 2 - 1,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: scale(12),
      backgroundColor: colors.page,
      fontSize: fieldFontSize,
      lineHeight: fieldLine,
      color: colors.text,
      // A phone's field grows with its text by itself.
      ...Platform.select({ web: { fieldSizing: "content", outlineStyle: "none" } }),
    },
    focusedField: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
    idleSend: { backgroundColor: colors.divider },
  };
});

import { defineStyles } from "../../../theme";

// Past this text size a title needs all the width there is: it drops its capitals and takes an empty side's room.
const CAPITALS_UP_TO = 1.2;

export default defineStyles(({ content, fontScale, scale, target }) => {
  const tight = fontScale > CAPITALS_UP_TO;
  return {
    row: {
      ...content,
      ...(tight && { paddingHorizontal: scale(6) }),
      flexDirection: "row",
      alignItems: "center",
      gap: scale(tight ? 2 : 8),
      paddingVertical: scale(tight ? 6 : 8),
    },
    side: { minWidth: target, minHeight: target, flexDirection: "row", gap: scale(6) },
    emptySide: { minWidth: tight ? 0 : target },
    title: {
      flex: 1,
      minWidth: 0,
      textAlign: "center",
      ...(tight ? { letterSpacing: -0.5 } : { textTransform: "uppercase", letterSpacing: 0.6 }),
    },
  };
});

import { startTransition, useDeferredValue, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useTheme } from "../../../theme";

const LEAST_ROW_HEIGHT = 60;
// The header, the choices above the dishes, the footer and the tabs take at least this much.
const LEAST_FRAME_HEIGHT = 400;
const LEAST_ROWS = 3;
const STEP = 300;
const RESERVE = 900;

/**
 * How many dishes a column needs to reach past the screen's end, given the screen's `onScroll`. A meal can have
 * hundreds. When `menu` changes, the rows in view are drawn at once and a reserve below them right after.
 */
export function useRowLimit(menu) {
  const { scale } = useTheme();
  const { height } = useWindowDimensions();
  const [depth, setDepth] = useState(0);
  const reserve = useDeferredValue(menu, null) === menu || depth > STEP ? RESERVE : 0;
  const room = depth + height - scale(LEAST_FRAME_HEIGHT) + reserve;

  return {
    rowLimit: Math.max(LEAST_ROWS, Math.ceil(room / scale(LEAST_ROW_HEIGHT))),
    onScroll: (offset) => startTransition(() => setDepth(Math.ceil(offset / STEP) * STEP)),
  };
}

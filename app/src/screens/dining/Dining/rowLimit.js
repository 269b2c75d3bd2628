import { useFocusEffect } from "@react-navigation/native";
import { startTransition, useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useTheme } from "../../../theme";

const LEAST_ROW_HEIGHT = 60;
// The header, the choices above the dishes, the footer and the tabs take at least this much.
const LEAST_FRAME_HEIGHT = 400;
const LEAST_ROWS = 3;
const STEP = 300;
const RESERVE = 900;

/** How far down the screen is, in steps, given the screen's `onScroll`. */
export function useScrollDepth() {
  const [depth, setDepth] = useState(0);
  // Not a transition: on a slow phone that falls behind a fling, which then stops at the last row drawn.
  return { depth, onScroll: (offset) => setDepth(Math.ceil(offset / STEP) * STEP) };
}

/**
 * How many dishes a column needs to reach past the screen's end, when scrolled to `depth`. A meal can have
 * hundreds. Of a new `menu` the rows in view are drawn at once, and a reserve below once those have been shown.
 */
export function useRowLimit(menu, depth) {
  const { scale } = useTheme();
  const { height } = useWindowDimensions();
  const [shownMenu, setShownMenu] = useState(null);
  useFocusEffect(useCallback(() => startTransition(() => setShownMenu(menu)), [menu]));
  const reserve = shownMenu === menu || depth > STEP ? RESERVE : 0;
  const room = depth + height - scale(LEAST_FRAME_HEIGHT) + reserve;
  return Math.max(LEAST_ROWS, Math.ceil(room / scale(LEAST_ROW_HEIGHT)));
}

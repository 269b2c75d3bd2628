import { useIsFocused } from "@react-navigation/native";
import OpenSheet from "./OpenSheet";

/**
 * A bottom sheet as tall as its content, which scrolls when it must.
 * @param {boolean} visible
 * @param {string} title
 * @param {Function} onClose - Called for the close button, the backdrop, a swipe down, Android's Back and Escape
 * @param {boolean} guarded - For when `onClose` may ask first: a swipe or the backdrop cannot slide the sheet away
 * @param {ReactNode} footer - The main action
 */
export default function Sheet({ visible, ...props }) {
  // A sheet lies above every screen, so it steps aside while its own is covered.
  const focused = useIsFocused();
  return visible && focused ? <OpenSheet {...props} /> : null;
}

import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 400;

/**
 * For buttons that take the place of one just pressed. They let the second half of a double tap pass by.
 * @param {string|number} contents - Changes whenever other buttons have come under the finger
 */
export default function TapGuard({ contents, style, children }) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(contents), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [contents]);
  return (
    <View style={style}>
      {children}
      {/* A cover, since in a browser Paper's buttons overrule a parent's pointerEvents. */}
      {settled !== contents && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

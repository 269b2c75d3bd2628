import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

/** Props for a screen's frame, with which Back returns the keyboard to the control that it left from. */
export function useKeyboardPlace() {
  const place = useRef(null);
  useFocusEffect(useCallback(() => place.current?.focus({ preventScroll: true }), []));

  // Never a field, since one that took focus again would raise a phone's keyboard.
  const isPress = ({ key, target }) => (key === "Enter" || key === " ") && target.tagName === "BUTTON";
  return { onKeyDownCapture: (event) => (place.current = isPress(event) ? event.target : null) };
}

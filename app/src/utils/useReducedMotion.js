import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Whether the reader has asked the system for less motion. */
export const useReducedMotion = create(() => false);

const follow = (reduced) => useReducedMotion.setState(Boolean(reduced));
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener("reduceMotionChanged", follow);

import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 10_000;

export const useToast = create(() => null);

let timer;

export function dismissToast() {
  clearTimeout(timer);
  useToast.setState(null);
}

/** Shows one line for a few seconds. `action` is an optional `{ label, onPress }`, such as Undo. */
export function toast(message, { action } = {}) {
  clearTimeout(timer);
  useToast.setState({ message, action }, true);
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(dismissToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}

/** For `.catch(toastError)` on a write that has no form to show its refusal in. */
export const toastError = (error) => toast(error.message);

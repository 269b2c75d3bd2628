import { setTimeout as sleep } from "node:timers/promises";
import { act, fireEvent } from "@testing-library/react-native";

/** Presses a control, and lets the forms and lists that this sets off finish drawing. */
export async function tap(control) {
  // The handler's own promise may be waiting for a later tap, as a confirmation does.
  await act(async () => void fireEvent.press(control));
  await act(() => sleep(60));
}

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirm } from "../confirm";
import { useUnloadWarning } from "./useUnloadWarning";

const QUESTION = {
  title: "Discard your changes?",
  message: "What you entered here hasn’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true,
};

export const confirmDiscard = () => confirm(QUESTION);

/** While `unsaved`, asks before the screen is left, unless `isExpected()` says that the form itself is leaving. */
export function useLeaveWarning(unsaved, isExpected = () => false) {
  const navigation = useNavigation();

  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (isExpected() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

import { create } from "zustand";

export const useQuestion = create(() => null);

/**
 * Asks before something is done, and resolves to whether the student agreed.
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, icon?: string,
 *   destructive?: boolean}} question
 */
export function confirm(question) {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useQuestion.setState(null);
      resolve(agreed);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

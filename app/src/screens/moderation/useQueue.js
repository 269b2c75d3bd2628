import { useState } from "react";
import { toast, toastError } from "../../utils/toast";
import { usePagedList } from "../../utils/usePagedList";
import { undoDecision } from "./api";
import { attempt } from "./store";

const isSettledElsewhere = (error) => error.code === "already_decided" || error.status === 404;

/**
 * A paged queue with `decide(targetId, action, send)`, which takes the target off the list and offers Undo.
 * `decide` rejects with a failure that leaves the target waiting; `tap` shows that failure by itself.
 * @param {object} confirmations - By action, what to say once it is done
 */
export function useQueue(fetchPage, confirmations) {
  const queue = usePagedList(fetchPage);
  const [underWay, setUnderWay] = useState({});

  const undo = ({ id }) => attempt(() => undoDecision(id), "Decision undone.").then(queue.reload);

  async function decide(targetId, action, send) {
    setUnderWay((actions) => ({ ...actions, [targetId]: action }));
    try {
      const decision = await send();
      toast(confirmations[action], { action: { label: "Undo", onPress: () => undo(decision) } });
    } catch (error) {
      if (!isSettledElsewhere(error)) throw error;
      toastError(error);
    } finally {
      setUnderWay(({ [targetId]: finished, ...actions }) => actions);
    }
    queue.setItems((items) => items.filter((item) => (item.targetId ?? item.id) !== targetId));
    queue.reload();
  }

  return { ...queue, underWay, decide, tap: (...decision) => decide(...decision).catch(toastError) };
}

/** Props for one of a card's buttons, given the action that is under way on that card. */
export const progressOf = (action, underWay) => ({
  loading: underWay === action,
  disabled: Boolean(underWay) && underWay !== action,
});

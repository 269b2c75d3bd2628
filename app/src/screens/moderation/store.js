import { useEffect } from "react";
import { EVENT_CATEGORY_LABELS } from "../../../../domain/categories";
import { requireAccount, useUser } from "../../session";
import { confirm } from "../../utils/confirm";
import { ensureOnline } from "../../utils/connectivity";
import { keepFresh } from "../../utils/keepFresh";
import { navigate } from "../../utils/navigation";
import { createPersistedStore } from "../../utils/storage";
import { toast, toastError } from "../../utils/toast";
import { decideOnEvent, deleteBlock, fetchBlocks, postBlock, putCategory } from "./api";

/** `blockedIds` is replaced only when its members change, so other stores can refresh on it. */
export const useModeration = createPersistedStore("moderation", () => ({ blocks: [], blockedIds: [] }), {
  personal: ["blocks", "blockedIds"],
});

function setBlocks(blocks) {
  const ids = blocks.map((block) => block.blockedId).sort();
  useModeration.setState(({ blockedIds }) => ({
    blocks,
    blockedIds: ids.join() === blockedIds.join() ? blockedIds : ids,
  }));
}

const blocksWithout = (id) => useModeration.getState().blocks.filter((block) => block.blockedId !== id);

export async function refreshBlocks() {
  const before = useModeration.getState().blockedIds;
  const { items } = await fetchBlocks();
  // A block made while the list was on its way is newer than the list.
  if (useModeration.getState().blockedIds === before) setBlocks(items);
}

export function useBlockUpdates() {
  const userId = useUser()?.id;
  // The saved list serves until the next try.
  useEffect(() => (userId ? keepFresh(() => refreshBlocks().catch(() => {})) : undefined), [userId]);
}

/** Resolves to whether `write` worked, after saying so either way. `success` is a line, or makes one of the result. */
export async function attempt(write, success) {
  try {
    const result = await write();
    toast(typeof success === "function" ? success(result) : success);
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}

/** The same, once `question` (as for `confirm`) is agreed to. */
export const attemptIfConfirmed = async (question, write, success) =>
  ensureOnline() && (await confirm(question)) && attempt(write, success);

/** Asks first, and resolves to true once the person is blocked. A guest is led through signing in. */
export function blockUser({ id, displayName }) {
  const question = {
    title: `Block ${displayName}?`,
    message:
      "You won’t see their listings, events or messages, and neither of you can message the other. You can unblock them from your profile.",
    confirmLabel: "Block",
    icon: "ban-outline",
    destructive: true,
  };
  const write = async () => setBlocks([await postBlock(id), ...blocksWithout(id)]);
  return new Promise((resolve) => {
    const block = () => resolve(attemptIfConfirmed(question, write, `${displayName} is blocked.`));
    requireAccount(block, "Sign in to block someone.");
  });
}

export const unblockUser = ({ id, displayName }) =>
  attemptIfConfirmed(
    {
      title: `Unblock ${displayName}?`,
      message: "You’ll see their posts again, and they’ll be able to message you.",
      confirmLabel: "Unblock",
      icon: "person-outline",
    },
    () => deleteBlock(id).then(() => setBlocks(blocksWithout(id))),
    `${displayName} is unblocked.`,
  );

/** Opens the report form for `{ targetType, targetId, threadId? }`. A guest is led through signing in. */
export const openReport = (target) => requireAccount(() => navigate("Report", target), "Sign in to send a report.");

/** For moderators. Asks first, and resolves to true once the event is hidden. */
export const hideEvent = (id) =>
  attemptIfConfirmed(
    {
      title: "Hide this event?",
      message: "Students will no longer see it. You can undo this in the moderation log.",
      confirmLabel: "Hide",
      icon: "eye-off-outline",
      destructive: true,
    },
    () => decideOnEvent(id, "hide"),
    "Event hidden.",
  );

/** For moderators. Resolves to true once the event has moved. */
export const correctCategory = (id, category) =>
  attempt(() => putCategory(id, category), `Moved to ${EVENT_CATEGORY_LABELS[category]}.`);

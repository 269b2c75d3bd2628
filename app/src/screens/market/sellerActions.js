import { confirm } from "../../utils/confirm";
import { ensureOnline } from "../../utils/connectivity";
import { navigate } from "../../utils/navigation";
import { toast, toastError } from "../../utils/toast";
import { changeListing, removeListing } from "./store";

const change = (id, changes, done, action) =>
  changeListing(id, changes).then(() => toast(done, { action }), toastError);

async function askAndDelete({ id, title }, onDeleted) {
  const question = {
    title: "Delete this listing?",
    message: `“${title}” and its photos will be removed, and its conversations closed. This can’t be undone.`,
    confirmLabel: "Delete",
    icon: "trash-outline",
    destructive: true,
  };
  if (!ensureOnline() || !(await confirm(question))) return;
  await removeListing(id);
  toast("Listing deleted.");
  onDeleted?.();
}

/** What a seller can do with a listing as it stands: `edit`, `reserve`, `sell` and `remove`, each false or a button's props. */
export function sellerActions(listing, onDeleted) {
  const { id, status, reserved } = listing;
  const relist = () => change(id, { status: "active", reserved }, "Back on sale.");
  const markSold = () => change(id, { status: "sold" }, "Marked as sold.", { label: "Undo", onPress: relist });

  return {
    edit: status !== "hidden" && {
      label: "Edit",
      icon: "create-outline",
      onPress: () => navigate("ListingForm", { id }),
    },
    reserve: status === "active" && {
      label: reserved ? "Mark available" : "Mark reserved",
      icon: reserved ? "lock-open-outline" : "time-outline",
      onPress: () => change(id, { reserved: !reserved }, reserved ? "No longer reserved." : "Marked as reserved."),
    },
    sell: {
      active: { label: "Mark sold", icon: "checkmark-circle-outline", onPress: markSold },
      sold: { label: "Put back on sale", icon: "arrow-undo-outline", onPress: relist },
    }[status],
    remove: {
      label: "Delete",
      icon: "trash-outline",
      onPress: () => askAndDelete(listing, onDeleted).catch(toastError),
    },
  };
}

import { Group, Row } from "../../../components";
import { confirm } from "../../../utils/confirm";
import { ensureOnline } from "../../../utils/connectivity";
import { navigate, navigationRef } from "../../../utils/navigation";
import { toast, toastError } from "../../../utils/toast";
import { signOut, signOutEverywhere } from "../store";

function finish(message) {
  // Chat can notice the session's end before this call's answer arrives, and that opens the sign-in prompt.
  navigationRef.navigate("Profile", undefined, { pop: true });
  toast(message);
}

async function askToSignOut() {
  const agreed = await confirm({
    title: "Sign out?",
    message: "Drafts and reminders on this device are cleared. Everything else waits in your account.",
    confirmLabel: "Sign out",
    icon: "log-out-outline",
  });
  if (agreed) await signOut().then(() => finish("You’re signed out."));
}

async function askToSignOutEverywhere() {
  if (!ensureOnline()) return;
  const agreed = await confirm({
    title: "Sign out everywhere?",
    message: "Every phone and browser, this one included, will need a new code.",
    confirmLabel: "Sign out",
    icon: "phone-portrait-outline",
  });
  if (agreed) await signOutEverywhere().then(() => finish("You’re signed out everywhere."), toastError);
}

export default function SignOutGroup() {
  return (
    <Group>
      <Row icon="log-out-outline" title="Sign out" endIcon={null} onPress={askToSignOut} />
      <Row
        icon="phone-portrait-outline"
        title="Sign out everywhere"
        subtitle="For a lost phone or a shared computer"
        endIcon={null}
        onPress={askToSignOutEverywhere}
      />
      <Row icon="trash-outline" title="Delete account" destructive onPress={() => navigate("DeleteAccount")} />
    </Group>
  );
}

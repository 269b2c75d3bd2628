import { useState } from "react";
import { View } from "react-native";
import { EmptyState, Screen } from "../components";
import { requireAccount } from "./signInPrompt";
import { useUser } from "./store";

const SIGN_IN = {
  icon: "person-outline",
  title: "Sign in to continue",
  message: "This part of Belltower needs your campus account.",
  action: { label: "Sign in", variant: "primary", onPress: () => requireAccount() },
};
const NOT_A_MODERATOR = {
  icon: "lock-closed-outline",
  title: "For moderators only",
  message: "Your account can’t open this page.",
};
const SUSPENDED = {
  icon: "lock-closed-outline",
  title: "Your account is suspended",
  message: "You can still browse, but not post, sell or message.",
};

function refusalFor(user, access, isForm) {
  if (!user) return SIGN_IN;
  if (access !== "account" && user.role !== access) return NOT_A_MODERATOR;
  return isForm && user.banned ? SUSPENDED : null;
}

/**
 * Shows a screen only to those who may use it.
 * @param {"account"|"moderator"} access
 * @param {boolean} keepsInput - For forms: if the session ends, the screen waits unseen for the same student to
 *   return, with what they typed. It must then cope with there being no user
 */
export default function AccountGate({ title, access = "account", keepsInput, children }) {
  const user = useUser();
  const refusal = refusalFor(user, access, keepsInput);
  const allowed = !refusal;
  const [ownerId, setOwnerId] = useState(null);
  if (allowed && ownerId !== user.id) setOwnerId(user.id);

  return (
    <>
      {(allowed || (keepsInput && ownerId !== null)) && (
        <View key={ownerId} style={{ flex: 1, display: allowed ? "flex" : "none" }}>
          {children}
        </View>
      )}
      {refusal && (
        <Screen title={title}>
          <EmptyState {...refusal} />
        </Screen>
      )}
    </>
  );
}

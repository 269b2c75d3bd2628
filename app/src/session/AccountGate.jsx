import { useState } from "react";
import { View } from "react-native";
import { EmptyState, Screen } from "../components";
import { requireAccount } from "./signInPrompt";
import { useUser } from "./store";

function Refusal({ title, signedIn }) {
  return (
    <Screen title={title}>
      {signedIn ? (
        <EmptyState
          icon="lock-closed-outline"
          title="For moderators only"
          message="Your account can’t open this page."
        />
      ) : (
        <EmptyState
          icon="person-outline"
          title="Sign in to continue"
          message="This part of Belltower needs your campus account."
          action={{ label: "Sign in", variant: "primary", onPress: () => requireAccount() }}
        />
      )}
    </Screen>
  );
}

/**
 * Shows a screen only to those who may use it.
 * @param {"account"|"moderator"} access
 * @param {boolean} keepsInput - For forms: if the session ends, the screen waits unseen for the same student to
 *   return, with what they typed. It must then cope with there being no user
 */
export default function AccountGate({ title, access = "account", keepsInput, children }) {
  const user = useUser();
  const allowed = Boolean(user) && (access === "account" || user.role === access);
  const [ownerId, setOwnerId] = useState(null);
  if (allowed && ownerId !== user.id) setOwnerId(user.id);

  return (
    <>
      {(allowed || (keepsInput && ownerId !== null)) && (
        <View key={ownerId} style={{ flex: 1, display: allowed ? "flex" : "none" }}>
          {children}
        </View>
      )}
      {!allowed && <Refusal title={title} signedIn={Boolean(user)} />}
    </>
  );
}

import { useState } from "react";
import { Banner, Button, IconText, Screen, SectionCard } from "../../../components";
import { useUser } from "../../../session";
import { confirm } from "../../../utils/confirm";
import { ensureOnline } from "../../../utils/connectivity";
import { openTab } from "../../../utils/navigation";
import { toast } from "../../../utils/toast";
import { deleteAccount } from "../store";

const DELETED = [
  "Your email, phone number and display name",
  "Your listings, submitted events and photos",
  "The messages that you sent",
  "Your saved events, saved searches and blocks",
  "Copies of your posts and messages held for reports",
  "Your sign-in on every device",
];

const KEPT = [
  "People you chatted with keep their own messages, in a closed conversation with “Deleted user”.",
  "Reports that you made stay, without your name or your note.",
  "Only if your account is suspended or has open reports against it: a scrambled form (a hash) of your email, so that these still apply if you sign up again.",
];

export default function DeleteAccount() {
  const user = useUser();
  const [{ deleting, failure }, setProgress] = useState({});

  async function askToDelete() {
    if (!ensureOnline()) return;
    const agreed = await confirm({
      title: "Delete your account?",
      message: "Your listings, events and messages go with it, for good.",
      confirmLabel: "Delete",
      icon: "trash-outline",
      destructive: true,
    });
    if (!agreed) return;
    setProgress({ deleting: true });
    try {
      await deleteAccount();
      openTab("Home");
      toast("Your account has been deleted.");
    } catch (error) {
      setProgress({ failure: error.message });
    }
  }

  const footer = (
    <>
      <Banner tone="danger" message={failure} />
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete my account"
        loading={deleting}
        onPress={askToDelete}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Banner
        tone="warning"
        title="This can’t be undone"
        message={`The account for ${user?.email} is deleted at once.`}
      />
      <SectionCard title="What is deleted">
        {DELETED.map((point) => (
          <IconText key={point} icon="close-circle-outline" iconColor="danger" variant="body">
            {point}
          </IconText>
        ))}
      </SectionCard>
      <SectionCard title="What is kept">
        {KEPT.map((point) => (
          <IconText key={point} icon="information-circle-outline" variant="body">
            {point}
          </IconText>
        ))}
      </SectionCard>
    </Screen>
  );
}

import { useTransition } from "react";
import { Banner, Button, ButtonRow, IconText } from "../../../components";
import { requireAccount } from "../../../session";
import { navigate } from "../../../utils/navigation";
import { toastError } from "../../../utils/toast";
import { openThread } from "../../chat/store";
import { blockUser, openReport } from "../../moderation/store";
import useStyles from "./styles";

export function BuyerFooter({ listing }) {
  const [opening, startOpening] = useTransition();
  const openConversation = () =>
    startOpening(() => openThread(listing.id).then(({ id }) => navigate("Thread", { id }), toastError));

  if (listing.status !== "active") {
    return <Banner tone="neutral" icon="checkmark-circle-outline" title="This item has been sold" />;
  }
  return (
    <Button
      label="Message seller"
      icon="chatbubble-outline"
      loading={opening}
      onPress={() => requireAccount(openConversation, "Sign in to message the seller.")}
    />
  );
}

export function BuyerOptions({ listing, onGone }) {
  const styles = useStyles();
  const report = () => openReport({ targetType: "listing", targetId: listing.id });

  async function block() {
    if (await blockUser({ id: listing.sellerId, displayName: listing.sellerName })) onGone();
  }

  return (
    <>
      <IconText icon="shield-checkmark-outline" style={styles.advice}>
        Meet somewhere public, and pay only once you have the item. Belltower never handles payments.
      </IconText>
      <ButtonRow>
        <Button variant="text" color="secondary" icon="flag-outline" label="Report" onPress={report} />
        <Button variant="text" color="secondary" icon="ban-outline" label="Block seller" onPress={block} />
      </ButtonRow>
    </>
  );
}

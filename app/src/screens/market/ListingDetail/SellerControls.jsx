import { useTransition } from "react";
import { Button, ButtonRow, TapGuard } from "../../../components";
import { sellerActions } from "../sellerActions";

export function SellerFooter({ listing }) {
  const { edit, sell } = sellerActions(listing);
  const [saving, startSaving] = useTransition();
  return (
    <TapGuard contents={listing.updatedAt}>
      <ButtonRow>
        <Button variant="secondary" {...edit} />
        <Button {...sell} loading={saving} onPress={() => startSaving(sell.onPress)} />
      </ButtonRow>
    </TapGuard>
  );
}

export function SellerOptions({ listing, onGone }) {
  const { reserve, remove } = sellerActions(listing, onGone);
  return (
    <ButtonRow>
      {reserve && <Button variant="text" {...reserve} />}
      <Button variant="text" color="danger" {...remove} />
    </ButtonRow>
  );
}

import { Button, ButtonRow } from "../../../components";
import { sellerActions } from "../sellerActions";

export function SellerFooter({ listing }) {
  const { edit, sell } = sellerActions(listing);
  return (
    <ButtonRow>
      <Button variant="secondary" {...edit} />
      <Button {...sell} />
    </ButtonRow>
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

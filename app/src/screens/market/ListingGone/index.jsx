import { LoadState, Screen } from "../../../components";

const NOT_FOUND = { status: 404 };

/** The screen of a listing that is not here: still loading, failed, or deleted or blocked a moment ago. */
export default function ListingGone({ title, status }) {
  return (
    <Screen title={title}>
      <LoadState status={{ ...status, error: status.error ?? NOT_FOUND }} gone="This listing is no longer available" />
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { changedFields } from "../../../../../domain/listings";
import { useUser } from "../../../session";
import { toast } from "../../../utils/toast";
import ListingGone from "../ListingGone";
import { changeListing } from "../store";
import { useListing } from "../useListings";
import Editor from "./Editor";
import { valuesOf } from "./values";

export default function EditListing({ id }) {
  const navigation = useNavigation();
  const { listing, status } = useListing(id);
  const user = useUser();
  if (!listing || (user && user.id !== listing.sellerId)) return <ListingGone title="Edit listing" status={status} />;

  // The form may have opened on a saved copy, whose other fields must not overwrite newer ones.
  async function save(fields, opened) {
    await changeListing(id, changedFields(fields, opened));
    toast("Changes saved.");
    navigation.goBack();
  }

  return (
    <Editor
      title="Edit listing"
      values={valuesOf(listing)}
      buttons={[{ label: "Save changes", icon: "checkmark", onSubmit: save }]}
    />
  );
}

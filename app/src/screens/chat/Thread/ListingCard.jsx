import { View } from "react-native";
import { formatPrice } from "../../../../../domain/listings";
import { thumbnailPath } from "../../../../../domain/photos";
import { Picture, Pill, Text, Touchable } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { listingMarkOf, subjectOf } from "../labels";
import useStyles from "./styles";

export default function ListingCard({ thread }) {
  const styles = useStyles();
  const { listing } = thread;
  const mark = listingMarkOf(thread);
  const Card = listing ? Touchable : View;
  const open = () => navigate("ListingDetail", { id: listing.id });

  return (
    <Card style={styles.listing} {...(listing && { onPress: open, accessibilityHint: "Opens the listing" })}>
      <Picture path={listing?.photoKey && thumbnailPath(listing.photoKey)} style={styles.photo} />
      <View style={styles.listingWords}>
        <Text variant="strong" color={listing ? "title" : "secondary"} numberOfLines={mark ? 1 : 2}>
          {subjectOf(thread)}
        </Text>
        {mark && <Pill tone="warning" label={mark} />}
      </View>
      {listing && (
        <Text variant="heading" color="price">
          {formatPrice(listing.priceCents)}
        </Text>
      )}
    </Card>
  );
}

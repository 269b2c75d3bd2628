import { View } from "react-native";
import { formatPrice, markOf } from "../../../../../domain/listings";
import { thumbnailPath } from "../../../../../domain/photos";
import { AccentCard, ActionMenu, Button, Picture, Pill, Text } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { sellerActions } from "../sellerActions";
import useStyles from "./styles";

const TONES = { Active: "success", Reserved: "brand", Sold: "neutral", Hidden: "warning" };

export default function OwnListing({ listing, age, onKeep }) {
  const styles = useStyles();
  const { id, title, photoKeys, stale } = listing;
  const { edit, reserve, sell, remove } = sellerActions(listing);
  const mark = markOf(listing) ?? "Active";
  const menu = (
    <ActionMenu
      variant="plain"
      title={title}
      label={`Options for ${title}`}
      actions={[edit, reserve, sell, { ...remove, destructive: true }]}
      style={styles.menu}
    />
  );

  return (
    <View style={stale && styles.asking}>
      <AccentCard
        leading={<Picture path={thumbnailPath(photoKeys[0])} style={styles.photo} />}
        trailing={menu}
        onPress={() => navigate("ListingDetail", { id })}
      >
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.facts}>
          <Text variant="heading" color={listing.status === "active" ? "price" : "secondary"}>
            {formatPrice(listing.priceCents)}
          </Text>
          <Pill tone={TONES[mark]} label={mark} />
          <Text variant="caption">{age}</Text>
        </View>
      </AccentCard>
      {stale && (
        <View role="group" aria-label={`Is ${title} still for sale?`} style={styles.question}>
          <Text variant="strong" color="title" style={styles.questionText}>
            Still for sale?
          </Text>
          <Button variant="text" label="Yes, keep it" onPress={onKeep} />
          <Button variant="text" label={sell.label} onPress={sell.onPress} />
        </View>
      )}
    </View>
  );
}

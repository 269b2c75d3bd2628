import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { CONDITION_LABELS, formatPrice, markOf } from "../../../../../domain/listings";
import { thumbnailPath } from "../../../../../domain/photos";
import { Picture, Pill, Text, Touchable } from "../../../components";
import useStyles from "./styles";

function ListingCard({ listing, age }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, title, courseCode, photoKeys } = listing;
  const sold = listing.status === "sold";
  const [price, mark, condition] = [
    formatPrice(listing.priceCents),
    markOf(listing),
    CONDITION_LABELS[listing.condition],
  ];

  return (
    <Touchable
      testID="listing-card"
      label={[title, price, mark, courseCode, condition, age].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("ListingDetail", { id })}
      style={styles.card}
    >
      <View>
        <Picture path={thumbnailPath(photoKeys[0])} style={[styles.photo, sold && styles.faded]} />
        {mark ? <Pill tone="solid" label={mark} style={styles.mark} /> : null}
        {courseCode ? <Pill label={courseCode} style={styles.course} /> : null}
      </View>
      <View style={styles.words}>
        <Text variant="heading" color={sold ? "secondary" : "price"} style={styles.price}>
          {price}
        </Text>
        <Text variant="strong" color="title" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.facts}>{`${condition} · ${age}`}</Text>
      </View>
    </Touchable>
  );
}

export default memo(ListingCard);

import { View } from "react-native";
import { CONDITION_LABELS, formatPrice, LISTING_CATEGORY_LABELS, markOf } from "../../../../../domain/listings";
import { formatAge } from "../../../../../domain/time";
import { IconText, Pill, SectionCard, Text } from "../../../components";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import useStyles from "./styles";

const factsOf = ({ courseCode, isbn, pickupPlace }) =>
  [
    courseCode && { icon: "school-outline", text: `For ${courseCode}` },
    isbn && { icon: "barcode-outline", text: `ISBN ${isbn}` },
    pickupPlace && { icon: "location-outline", text: `Pickup: ${pickupPlace}` },
  ].filter(Boolean);

export default function Summary({ listing }) {
  const styles = useStyles();
  const age = formatAge(listing.createdAt, useNow(), useTimeZone());
  const mark = markOf(listing);
  const facts = factsOf(listing);

  return (
    <SectionCard>
      <View style={styles.headline}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {listing.title}
        </Text>
        <Text variant="display" color={listing.status === "active" ? "price" : "secondary"}>
          {formatPrice(listing.priceCents)}
        </Text>
      </View>
      <View style={styles.pills}>
        {mark ? <Pill tone="solid" label={mark} /> : null}
        <Pill label={LISTING_CATEGORY_LABELS[listing.category]} />
        <Pill tone="success" label={CONDITION_LABELS[listing.condition]} />
        <Text variant="caption">{age}</Text>
      </View>
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ icon, text }) => (
            <IconText key={icon} selectable icon={icon} variant="body">
              {text}
            </IconText>
          ))}
        </View>
      )}
    </SectionCard>
  );
}

import { useMemo } from "react";
import { View } from "react-native";
import { campusDate, formatDate } from "../../../../../domain/time";
import { Avatar, EmptyState, IconButton, LoadState, Pill, Screen, SectionCard, Text } from "../../../components";
import { share } from "../../../utils/share";
import { useRefresh } from "../../../utils/useRefresh";
import { linkTo, useTimeZone } from "../../campus/store";
import { fetchSeller } from "../api";
import ListingGrid from "../ListingGrid";
import { useListings } from "../useListings";
import useStyles from "./styles";

function Introduction({ name, seller }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  return (
    <SectionCard style={styles.introduction}>
      <Avatar name={name} size={60} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        {seller && (
          <>
            <Text variant="caption">{`On Belltower since ${formatDate(campusDate(seller.joinedAt, timeZone), "MMMM yyyy")}`}</Text>
            <View style={styles.counts}>
              <Pill tone="success" label={`${seller.activeCount} for sale`} />
              {seller.soldCount > 0 && <Pill label={`${seller.soldCount} sold`} />}
            </View>
          </>
        )}
      </View>
    </SectionCard>
  );
}

export default function Seller({ route }) {
  const { id } = route.params;
  const seller = useRefresh(() => fetchSeller(id), { key: id });
  const listings = useListings(useMemo(() => ({ sellerId: id }), [id]));
  // Offline, the saved listings still know whose they are.
  const name = seller.data?.displayName ?? listings.items[0]?.sellerName;

  if (!name || seller.error?.status === 404) {
    return (
      <Screen title="Seller">
        <LoadState status={seller} gone="This seller’s page is not available" />
      </Screen>
    );
  }

  const sharePage = () => share({ title: `For sale from ${name}`, url: linkTo(`sellers/${id}`) });
  return (
    <Screen
      title="Seller"
      scroll={false}
      right={<IconButton variant="header" icon="share-outline" label="Share" onPress={sharePage} />}
    >
      <ListingGrid
        status={listings}
        header={<Introduction name={name} seller={seller.data} />}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title="Nothing for sale right now"
            message="New listings will show here."
          />
        }
      />
    </Screen>
  );
}

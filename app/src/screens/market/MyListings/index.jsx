import { MAX_ACTIVE_LISTINGS } from "../../../../../domain/listings";
import { formatAge } from "../../../../../domain/time";
import { Banner, Button, EmptyState, List, Screen, Text } from "../../../components";
import { useUser } from "../../../session";
import { useTheme } from "../../../theme";
import { toast, toastError } from "../../../utils/toast";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import { confirmStillForSale } from "../store";
import { useMyListings } from "../useListings";
import OwnListing from "./OwnListing";
import useStyles from "./styles";

const SUSPENDED = "Your account is suspended, so other students can’t see your listings.";

export default function MyListings({ navigation }) {
  const styles = useStyles();
  const { columns } = useTheme();
  const { banned } = useUser();
  const now = useNow();
  const timeZone = useTimeZone();
  const listings = useMyListings();
  const unsold = listings.items.filter(({ soldAt }) => !soldAt);

  async function keep(id) {
    await confirmStillForSale(id);
    listings.setItems((items) => items.map((item) => (item.id === id ? { ...item, stale: false } : item)));
    toast("Thanks. It stays on sale.");
  }

  return (
    <Screen
      title="My listings"
      scroll={false}
      footer={
        banned ? (
          <Banner tone="warning" message={SUSPENDED} />
        ) : (
          <Button label="Sell" icon="camera-outline" onPress={() => navigation.navigate("ListingForm")} />
        )
      }
    >
      <List
        status={listings}
        columns={columns}
        ListHeaderComponent={
          listings.items.length > 0 ? (
            <Text variant="label" style={styles.count}>{`${unsold.length} of ${MAX_ACTIVE_LISTINGS} active`}</Text>
          ) : null
        }
        renderItem={({ item }) => (
          <OwnListing
            listing={item}
            age={formatAge(item.soldAt ?? item.createdAt, now, timeZone)}
            onKeep={() => keep(item.id).catch(toastError)}
          />
        )}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No listings yet"
            message="What you put up for sale will show here."
          />
        }
      />
    </Screen>
  );
}

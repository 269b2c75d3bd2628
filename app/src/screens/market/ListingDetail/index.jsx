import { View } from "react-native";
import { formatPrice } from "../../../../../domain/listings";
import { Avatar, Banner, Group, IconButton, Row, Screen } from "../../../components";
import { useUser } from "../../../session";
import { useTheme } from "../../../theme";
import { share } from "../../../utils/share";
import { linkTo } from "../../campus/store";
import ListingGone from "../ListingGone";
import { useListing } from "../useListings";
import { BuyerFooter, BuyerOptions } from "./BuyerControls";
import Gallery from "./Gallery";
import { SellerFooter, SellerOptions } from "./SellerControls";
import useStyles from "./styles";
import Summary from "./Summary";

export default function ListingDetail({ navigation, route }) {
  const styles = useStyles();
  const { wide } = useTheme();
  const user = useUser();
  const { listing, status } = useListing(route.params.id);
  if (!listing) return <ListingGone title="Listing" status={status} />;

  const { id, title, sellerId, sellerName } = listing;
  const hidden = listing.status === "hidden";
  const own = sellerId === user?.id;
  const [Footer, Options] = own ? [SellerFooter, SellerOptions] : [BuyerFooter, BuyerOptions];
  const gallery = <Gallery key={listing.photoKeys.join()} title={title} photoKeys={listing.photoKeys} />;
  const shareListing = () =>
    share({ title: `${title} · ${formatPrice(listing.priceCents)}`, url: linkTo(`marketplace/${id}`) });

  return (
    <Screen
      title="Listing"
      status={status}
      right={!hidden && <IconButton variant="header" icon="share-outline" label="Share" onPress={shareListing} />}
      hero={!wide && gallery}
      footer={!hidden && <Footer listing={listing} />}
      contentStyle={wide && styles.sideBySide}
    >
      {wide && <View style={styles.galleryCard}>{gallery}</View>}
      <View style={styles.sections}>
        {hidden && (
          <Banner
            tone="warning"
            icon="eye-off-outline"
            title="Other students can’t see this listing"
            message="It was hidden after reports or by a moderator. It can be deleted, but not edited."
          />
        )}
        <Summary listing={listing} />
        <Group>
          <Row
            leading={<Avatar name={sellerName} />}
            title={sellerName}
            subtitle={own ? "See and share your page" : "See all their listings"}
            onPress={() => navigation.navigate("Seller", { id: sellerId })}
          />
        </Group>
        <Options listing={listing} onGone={() => navigation.isFocused() && navigation.goBack()} />
      </View>
    </Screen>
  );
}

import { formatAge } from "../../../../../domain/time";
import { Banner, List } from "../../../components";
import { useTheme } from "../../../theme";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import GridSkeleton from "./GridSkeleton";
import ListingCard from "./ListingCard";
import useStyles from "./styles";

const TABLET_CARD_WIDTH = 220;
// Small enough for a whole card to fit the height of a phone on its side.
const SIDEWAYS_CARD_WIDTH = 140;

/** An endless grid for a `status` from useListings, under a `header` that scrolls with it. Other props go to the List. */
export default function ListingGrid({ status, header, ...props }) {
  const styles = useStyles();
  const { contentWidth, largeText, sideways } = useTheme();
  const now = useNow();
  const timeZone = useTimeZone();
  const cardWidth = sideways ? SIDEWAYS_CARD_WIDTH : TABLET_CARD_WIDTH;
  const columns = Math.max(2, Math.floor(contentWidth / cardWidth)) - (largeText ? 1 : 0);
  // Offline, the bar under the screen's title says this already.
  const unconfirmed = Boolean(status.error) && status.error.code !== "offline" && status.items.length > 0;

  return (
    <List
      status={status}
      columns={columns}
      ListHeaderComponent={
        <>
          {header}
          {unconfirmed && (
            <Banner
              tone="warning"
              message="The latest listings didn’t load. These are saved ones."
              action={{ label: "Try again", onPress: status.refresh }}
              style={styles.warning}
            />
          )}
        </>
      }
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={9}
      renderItem={({ item }) => <ListingCard listing={item} age={formatAge(item.createdAt, now, timeZone)} />}
      {...(status.loading && { ListEmptyComponent: <GridSkeleton columns={columns} /> })}
      {...props}
    />
  );
}

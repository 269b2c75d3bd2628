import { formatAge } from "../../../../../domain/time";
import { List } from "../../../components";
import { useTheme } from "../../../theme";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import GridSkeleton from "./GridSkeleton";
import ListingCard from "./ListingCard";

const TABLET_CARD_WIDTH = 220;

/** An endless grid for a `status` from useListings. Other props go to the List. */
export default function ListingGrid({ status, ...props }) {
  const { contentWidth, largeText } = useTheme();
  const now = useNow();
  const timeZone = useTimeZone();
  const columns = Math.max(2, Math.floor(contentWidth / TABLET_CARD_WIDTH)) - (largeText ? 1 : 0);

  return (
    <List
      status={status}
      columns={columns}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={9}
      renderItem={({ item }) => <ListingCard listing={item} age={formatAge(item.createdAt, now, timeZone)} />}
      {...(status.loading && { ListEmptyComponent: <GridSkeleton columns={columns} /> })}
      {...props}
    />
  );
}

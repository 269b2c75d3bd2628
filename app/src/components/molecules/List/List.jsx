import { FlatList, Platform, View } from "react-native";
import Button from "../../atoms/Button/Button";
import Spinner from "../../atoms/Spinner/Spinner";
import LoadState from "../LoadState/LoadState";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import useStyles from "./styles";

// On the web any scroll would count as a drag, also the jump to the top that follows a typed letter.
const KEYBOARD_LEAVES = Platform.OS === "web" ? "none" : "on-drag";

function NextPage({ status }) {
  const styles = useStyles();
  if (status?.moreError) return <Button variant="text" icon="refresh" label="Load more" onPress={status.loadMore} />;
  return status?.hasMore ? <Spinner label="Loading more" style={styles.more} /> : null;
}

/**
 * A FlatList of cards for `<Screen scroll={false}>`. Other props, and `ref`, go to the FlatList.
 * @param {object} status - From useRefresh or usePagedList: gives pull to refresh, paging, skeleton and errors
 * @param {ReactNode} empty - Shown once it is known that there is nothing
 * @param {number} columns
 */
export default function List({
  status,
  data = status.items,
  empty,
  columns = 1,
  renderItem,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const renderCell = (cell) => <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(cell)}</View>;
  const grid = columns > 1 && { numColumns: columns, columnWrapperStyle: styles.row, renderItem: renderCell };

  return (
    <FlatList
      key={columns}
      tabIndex={0}
      data={data}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_LEAVES}
      refreshControl={status && <PullToRefresh status={status} />}
      onEndReached={status?.moreError ? undefined : status?.loadMore}
      ListEmptyComponent={<LoadState status={status}>{empty}</LoadState>}
      ListFooterComponent={<NextPage status={status} />}
      contentContainerStyle={[styles.list, contentContainerStyle]}
      ItemSeparatorComponent={Gap}
      {...grid}
      {...props}
    />
  );
}

// A CSS gap would also open around the list's spacers and make it jump as rows come and go.
function Gap() {
  return <View style={useStyles().gap} />;
}

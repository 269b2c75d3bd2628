import { useState } from "react";
import { FlatList, Platform, View } from "react-native";
import Button from "../../atoms/Button/Button";
import Spinner from "../../atoms/Spinner/Spinner";
import LoadState from "../LoadState/LoadState";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import useStyles from "./styles";

// On the web any scroll would count as a drag, also the jump to the top that follows a typed letter.
const KEYBOARD_LEAVES = Platform.OS === "web" ? "none" : "on-drag";

// A long list at its top keeps only half a screen of rows in reserve, since a change of filter redraws them all.
const WINDOW_AT_TOP = 2;
const LONG_FROM = 16;
// Left to itself, a FlatList asks for more only at its very end.
const SCREENS_AHEAD = 2;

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
 * @param {number} windowSize - As for FlatList, but a long list uses it only once it has been scrolled
 */
export default function List({
  status,
  data = status.items,
  empty,
  columns = 1,
  renderItem,
  windowSize,
  contentContainerStyle,
  ...props
}) {
  const styles = useStyles();
  const [atTop, setAtTop] = useState(true);
  const renderCell = (cell) => <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(cell)}</View>;
  const grid = columns > 1 && { numColumns: columns, columnWrapperStyle: styles.row, renderItem: renderCell };

  return (
    <FlatList
      key={columns}
      tabIndex={0}
      data={data}
      renderItem={renderItem}
      windowSize={windowSize && atTop && data.length >= LONG_FROM ? WINDOW_AT_TOP : windowSize}
      onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_LEAVES}
      refreshControl={status && <PullToRefresh status={status} />}
      onEndReached={status?.moreError ? undefined : status?.loadMore}
      onEndReachedThreshold={SCREENS_AHEAD}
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

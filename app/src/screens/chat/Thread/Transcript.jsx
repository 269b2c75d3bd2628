import { useImperativeHandle, useRef } from "react";
import { FlatList } from "react-native";

// A reader who has scrolled back keeps their place when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/**
 * Rows, oldest first, in a list that rests at its end. `ref` has `showLatest()`.
 * @param {ReactNode} top - Drawn above the oldest row
 */
export default function Transcript({ ref, rows, renderRow, top, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => ({ showLatest: () => list.current.scrollToOffset({ offset: 0, animated: false }) }));
  return (
    <FlatList
      ref={list}
      inverted
      data={[...rows].reverse()}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={top}
      initialNumToRender={20}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

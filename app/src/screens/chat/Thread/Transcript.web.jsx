import { useImperativeHandle, useRef } from "react";
import { ScrollView } from "react-native";

// An inverted FlatList is mirrored, so in a browser arrow keys, selection and screen readers would all run backwards.
const REST_AT_END = { flexDirection: "column-reverse" };

export default function Transcript({ ref, rows, renderRow, top, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => ({ showLatest: () => view.current.scrollTo({ y: 0, animated: false }) }));
  return (
    <ScrollView ref={view} role="log" tabIndex={0} scrollEventThrottle={50} style={REST_AT_END} {...props}>
      {top}
      {rows.map(renderRow)}
    </ScrollView>
  );
}

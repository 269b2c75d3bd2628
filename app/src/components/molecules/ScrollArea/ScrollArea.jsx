import { ScrollView, View } from "react-native";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import useStyles from "./styles";

/** A scrolling column of cards at the content's width. It takes focus, so that a keyboard can scroll plain text. */
export default function ScrollArea({ status, hero, scrollRef, contentStyle, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={status && <PullToRefresh status={status} />}
      contentContainerStyle={styles.page}
    >
      {hero ? <View style={styles.hero}>{hero}</View> : null}
      <View style={[styles.column, contentStyle]}>{children}</View>
    </ScrollView>
  );
}

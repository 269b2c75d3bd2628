import { useImperativeHandle, useRef } from "react";
import { ScrollView, View } from "react-native";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import { revealFocusedField } from "./revealFocusedField";
import useStyles from "./styles";

/** A scrolling column of cards at the content's width. It takes focus, so that a keyboard can scroll plain text. */
export default function ScrollArea({ status, hero, scrollerRef, contentStyle, onScroll, children }) {
  const styles = useStyles();
  const scrollView = useRef(null);
  const content = useRef(null);
  const view = useRef({ offset: 0, height: 0 });

  useImperativeHandle(scrollerRef, () => scrollView.current);

  function resize({ nativeEvent: { layout } }) {
    const shrank = layout.height < view.current.height;
    view.current.height = layout.height;
    if (shrank) revealFocusedField(scrollView.current, content.current, view.current);
  }

  function follow({ nativeEvent: { contentOffset } }) {
    view.current.offset = contentOffset.y;
    onScroll?.(contentOffset.y);
  }

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={content}
      onLayout={resize}
      onScroll={follow}
      scrollEventThrottle={100}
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

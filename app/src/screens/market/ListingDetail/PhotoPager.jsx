import { useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { IconButton, Pill } from "../../../components";
import { useReducedMotion } from "../../../utils/useReducedMotion";
import useStyles from "./styles";

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Pages to swipe through, one for each child. The arrows serve a mouse, a keyboard and a screen reader. */
export default function PhotoPager({ first = 0, style, children }) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const strip = useRef(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(first);
  const count = children.length;

  const show = (page, animated) => strip.current?.scrollTo({ x: page * width, animated });
  const step = (by) => show((shown + by + count) % count, !reducedMotion);

  // A screen that is covered by another measures zero on the web.
  const measure = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width);

  function follow({ nativeEvent }) {
    const page = Math.round(nativeEvent.contentOffset.x / width);
    if (page >= 0 && page < count) setShown(page);
  }

  function stepByKey(event) {
    if (!KEY_STEPS[event.key] || event.altKey || event.metaKey) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]);
  }

  return (
    <View role="group" aria-label="Photos" onLayout={measure} onKeyDown={stepByKey} style={style}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={follow}
        onContentSizeChange={() => show(shown, false)}
      >
        {children.map((page) => (
          <View key={page.key} style={[styles.page, { width }]}>
            {page}
          </View>
        ))}
      </ScrollView>
      {count > 1 && (
        <>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color="onBrand"
            onPress={() => step(-1)}
            style={styles.previous}
          />
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="onBrand"
            onPress={() => step(1)}
            style={styles.next}
          />
          <View aria-live="polite" style={styles.counter}>
            <Pill tone="solid" label={`${shown + 1} / ${count}`} />
          </View>
        </>
      )}
    </View>
  );
}

import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { photoPath, thumbnailPath } from "../../../../../domain/photos";
import { IconButton, Picture, Pill } from "../../../components";
import { useTheme } from "../../../theme";
import { useReducedMotion } from "../../../utils/useReducedMotion";
import useStyles from "./styles";

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** A listing's photos, whole, to swipe through. The arrows serve a mouse, a keyboard and a screen reader. */
export default function Gallery({ title, photoKeys }) {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const strip = useRef(null);
  const [width, setWidth] = useState(useTheme().contentWidth);
  const [shown, setShown] = useState(0);
  const count = photoKeys.length;

  const step = (by) => strip.current.scrollTo({ x: ((shown + by + count) % count) * width, animated: !reducedMotion });
  const follow = ({ nativeEvent }) =>
    setShown(Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), count - 1));

  function stepByKey(event) {
    if (!KEY_STEPS[event.key] || event.altKey || event.metaKey) return;
    event.preventDefault();
    step(KEY_STEPS[event.key]);
  }

  // A screen that is covered by another measures zero on the web.
  const measure = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width);

  return (
    <View role="group" aria-label="Photos" onLayout={measure} onKeyDown={stepByKey}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={follow}
      >
        {photoKeys.map((key, index) => (
          <View key={key} style={[styles.slide, { width }]}>
            <Picture path={thumbnailPath(key)} blurRadius={24} style={styles.backdrop} />
            <Picture
              path={photoPath(key)}
              fallbackPath={thumbnailPath(key)}
              contentFit="contain"
              label={`${title}, photo ${index + 1} of ${count}`}
              style={styles.photo}
            />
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

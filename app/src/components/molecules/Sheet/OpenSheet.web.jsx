import { useState } from "react";
import { Animated, Easing, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "../../../utils/useReducedMotion";
import SheetHeading from "./SheetHeading";
import useStyles from "./styles";

const DRAG_TO_CLOSE = 80;

// The browser runs this off the main thread. It is declared at load, since new keyframes restyle the whole page.
const motion = StyleSheet.create({
  rise: {
    animationKeyframes: [{ from: { transform: "translateY(240px)" } }],
    animationDuration: "200ms",
    animationTimingFunction: "cubic-bezier(0.33, 1, 0.68, 1)",
  },
});

const settle = (offset) =>
  Animated.timing(offset, {
    toValue: 0,
    duration: 200,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: false,
  }).start();

// Or Chromium takes a flick for a fling and spends the next tap on stopping it. React's own listener is passive.
function claimDrags(grip) {
  grip?.addEventListener("touchmove", (event) => event.cancelable && event.preventDefault(), { passive: false });
}

/**
 * The web's sheet is a modal dialog, which keeps focus inside it and closes on Escape. It also spares the page
 * the animation and gesture libraries that the phone's sheet needs.
 */
export default function OpenSheet({ title, onClose, footer, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [grabbedAt, setGrabbedAt] = useState(0);
  const dragged = ({ changedTouches }) => Math.max(0, changedTouches[0].clientY - grabbedAt);

  return (
    <Modal transparent aria-label={title} onRequestClose={() => onClose()}>
      <View style={styles.backdrop} onClick={() => onClose()} />
      <Animated.View
        style={[
          styles.surface,
          styles.panel,
          !reducedMotion && motion.rise,
          { paddingBottom: bottom, transform: [{ translateY: offset }] },
        ]}
      >
        <View
          ref={claimDrags}
          style={styles.grip}
          onTouchStart={({ touches }) => setGrabbedAt(touches[0].clientY)}
          onTouchMove={(event) => offset.setValue(dragged(event))}
          onTouchEnd={(event) => (dragged(event) > DRAG_TO_CLOSE ? onClose() : settle(offset))}
        >
          <View style={styles.handle} />
          <SheetHeading title={title} onClose={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </Animated.View>
    </Modal>
  );
}

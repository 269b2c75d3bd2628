import { useRef, useState } from "react";
import { View } from "react-native";
import Icon from "../../atoms/Icon/Icon";
import Spinner from "../../atoms/Spinner/Spinner";
import useStyles from "./styles";

const FULL_PULL = 110;

/** React Native's RefreshControl does nothing on the web, so this one follows the finger itself. */
export default function PullToRefresh({ status, children }) {
  const styles = useStyles();
  const origin = useRef(null);
  const [progress, setProgress] = useState(0);

  function begin({ currentTarget, target, touches: [touch] }) {
    // Touches in a sheet bubble here through React, though the sheet lies elsewhere in the page.
    const atTop = currentTarget.contains(target) && currentTarget.firstElementChild.scrollTop <= 0;
    origin.current = atTop ? { x: touch.clientX, y: touch.clientY } : null;
  }

  function progressAt(touch) {
    if (!origin.current) return 0;
    const down = touch.clientY - origin.current.y;
    return down > Math.abs(touch.clientX - origin.current.x) ? Math.min(down / FULL_PULL, 1) : 0;
  }

  function release({ changedTouches }) {
    if (progressAt(changedTouches[0]) === 1 && !status.refreshing) status.refresh();
    setProgress(0);
  }

  const shown = status.refreshing ? 1 : progress;
  const transform = [{ translateY: shown * 56 }, { rotate: `${progress * 270}deg` }];
  return (
    <View
      style={styles.area}
      onTouchStart={begin}
      onTouchMove={({ touches }) => setProgress(progressAt(touches[0]))}
      onTouchEnd={release}
      onTouchCancel={() => setProgress(0)}
    >
      {children}
      {shown > 0 && (
        <View style={[styles.indicator, { opacity: shown, transform }]}>
          {status.refreshing ? <Spinner label="Refreshing" /> : <Icon name="refresh" />}
        </View>
      )}
    </View>
  );
}

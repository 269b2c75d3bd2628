import { Image } from "expo-image";
import { memo, useState } from "react";
import { Platform, View } from "react-native";
import { useOnline } from "../../../utils/connectivity";
import { usePictureSource } from "../../../utils/pictures/usePictureSource";
import Icon from "../Icon/Icon";
import useStyles from "./styles";

// A browser can send the token only by fetching the photo in JavaScript, which leaves a scrolling grid gray.
// Nearly every photo is public, so there it is first asked for without.
const GUEST_FIRST = Platform.OS === "web";

// On the web expo-image downloads a source with headers again at each render, so it is kept from needless ones.
const Content = memo(function Content({ path, fallbackPath, label, guestFirst = GUEST_FIRST, ...props }) {
  const styles = useStyles();
  const ownSource = usePictureSource(path);
  const asGuest = guestFirst && Boolean(ownSource?.headers);
  const source = asGuest ? ownSource.uri : ownSource;
  const [failure, setFailure] = useState(null);
  // A picture that failed is tried again when the connection changes.
  const failed = useOnline((online) => failure?.source === source && failure.online === online);

  if (failed && asGuest) return <Content {...{ path, fallbackPath, label }} guestFirst={false} {...props} />;
  if (failed && fallbackPath) return <Content path={fallbackPath} label={label} {...props} />;
  if (!source || failed) return <Icon name="image-outline" size={26} color="secondary" />;
  return (
    <Image
      source={source}
      recyclingKey={path}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      onError={() => setFailure({ source, online: useOnline.getState() })}
      style={styles.image}
      {...props}
    />
  );
});

/**
 * @param {string} path - On our server (/pictures/…, /media/…), or the address of a local file
 * @param {string} fallbackPath - Shown if that fails, such as a thumbnail that is cached for offline use
 * @param {string} label - What it shows; leave it out when the text beside it says the same
 * @param {object} style - Gives it its size and corners
 */
export default function Picture({ label = "", contentFit = "cover", style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Content label={label} contentFit={contentFit} {...props} />
    </View>
  );
}

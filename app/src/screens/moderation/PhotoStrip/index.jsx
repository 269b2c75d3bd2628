import { useState } from "react";
import { View } from "react-native";
import { photoPath, thumbnailPath } from "../../../../../domain/photos";
import { Picture, Sheet, Touchable } from "../../../components";
import useStyles from "./styles";

/** Thumbnails that open whole, since a crop can leave out what was reported. */
export default function PhotoStrip({ photoKeys }) {
  const styles = useStyles();
  const [opened, setOpened] = useState(null);
  if (photoKeys.length === 0) return null;
  const labelOf = (key) => `Photo ${photoKeys.indexOf(key) + 1} of ${photoKeys.length}`;

  return (
    <View style={styles.strip}>
      {photoKeys.map((key) => (
        <Touchable key={key} label={labelOf(key)} onPress={() => setOpened(key)}>
          <Picture path={thumbnailPath(key)} style={styles.thumbnail} />
        </Touchable>
      ))}
      {opened && (
        <Sheet visible title={labelOf(opened)} onClose={() => setOpened(null)}>
          <Picture path={photoPath(opened)} label={labelOf(opened)} contentFit="contain" style={styles.whole} />
        </Sheet>
      )}
    </View>
  );
}

import { useState } from "react";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { photoPath, thumbnailPath } from "../../../../../domain/photos";
import { IconButton, Picture, Touchable } from "../../../components";
import PhotoPager from "./PhotoPager";
import useStyles from "./styles";

function FullScreen({ first, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal aria-label="Photos at full size" supportedOrientations={["portrait", "landscape"]} onRequestClose={onClose}>
      <View style={[styles.darkroom, { paddingTop: top, paddingBottom: bottom }]}>
        <PhotoPager first={first} style={styles.fill}>
          {children}
        </PhotoPager>
        <IconButton variant="header" icon="close" label="Close" onPress={onClose} style={[styles.close, { top }]} />
      </View>
    </Modal>
  );
}

/** A listing's photos, each whole over a blur of itself. A tap opens them at full size. */
export default function Gallery({ title, photoKeys }) {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(null);
  const photos = photoKeys.map((key, index) => (
    <Picture
      key={key}
      path={photoPath(key)}
      fallbackPath={thumbnailPath(key)}
      contentFit="contain"
      label={`${title}, photo ${index + 1} of ${photoKeys.length}`}
      style={styles.photo}
    />
  ));

  return (
    <>
      <PhotoPager>
        {photoKeys.map((key, index) => (
          <Touchable
            key={key}
            label={`Enlarge photo ${index + 1}`}
            onPress={() => setEnlarged(index)}
            style={styles.slide}
          >
            <Picture path={thumbnailPath(key)} blurRadius={24} style={styles.backdrop} />
            {photos[index]}
          </Touchable>
        ))}
      </PhotoPager>
      {enlarged !== null && (
        <FullScreen first={enlarged} onClose={() => setEnlarged(null)}>
          {photos}
        </FullScreen>
      )}
    </>
  );
}

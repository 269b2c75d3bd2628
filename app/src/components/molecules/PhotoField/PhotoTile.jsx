import { View } from "react-native";
import { isUploading } from "../../../utils/photos/usePhotoUploads";
import IconTile from "../../atoms/IconTile/IconTile";
import Picture from "../../atoms/Picture/Picture";
import Pill from "../../atoms/Pill/Pill";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

function CornerButton({ icon, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.corner, style]} {...props}>
      <IconTile icon={icon} tone="solid" size={26} round />
    </Touchable>
  );
}

/** One photo of a PhotoField. `name` is how screen readers call it, such as "photo 2". */
export default function PhotoTile({ photo, name, isCover, style, onRemove, onRetry, onMoveEarlier }) {
  const styles = useStyles();
  const percent = Math.round((photo.progress ?? 0) * 100);

  return (
    <View style={[styles.tile, style]}>
      <Picture path={photo.uri} label={`Your ${name}`} style={styles.fill} />
      {isUploading(photo) && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading ${name}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.fill, styles.veil]}
        >
          <View style={styles.track}>
            <View style={[styles.sent, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
      {photo.failure ? (
        <Touchable label={`Retry ${name}`} onPress={onRetry} style={[styles.fill, styles.veil]}>
          <Pill tone="danger" icon="refresh" label="Retry" style={styles.tag} />
        </Touchable>
      ) : (
        <>
          {isCover && <Pill tone="solid" label="Cover" style={styles.tag} />}
          {onMoveEarlier && (
            <CornerButton
              icon="arrow-back"
              label={`Move ${name} earlier`}
              onPress={onMoveEarlier}
              style={styles.move}
            />
          )}
        </>
      )}
      <CornerButton icon="close" label={`Remove ${name}`} onPress={onRemove} style={styles.remove} />
    </View>
  );
}

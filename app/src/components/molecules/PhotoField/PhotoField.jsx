import * as Linking from "expo-linking";
import { useEffect } from "react";
import { View } from "react-native";
import { usePhotoUploads } from "../../../utils/photos/usePhotoUploads";
import FieldError from "../../atoms/FieldError/FieldError";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import Banner from "../Banner/Banner";
import TapGuard from "../TapGuard/TapGuard";
import PhotoTile from "./PhotoTile";
import useStyles from "./styles";

const UNDER_WAY = "Waiting for your photos to upload…";
const STUCK = "A photo didn’t upload. Retry it or remove it.";

/**
 * Picks photos, resizes them on the device and uploads them.
 * @param {string} label
 * @param {number} max
 * @param {string[]} value - The keys of the uploaded photos, in order
 * @param {Function} onChange - Gets the new keys
 * @param {Function} onBusyChange - Gets whether the form must wait for a photo that the server lacks, and why
 * @param {string} error - The form's own complaint, such as that a photo is required
 */
export default function PhotoField({ label = "Photos", max = 1, value, onChange, onBusyChange, hint, error }) {
  const styles = useStyles();
  const { photos, problem, denied, add, remove, moveEarlier, retry } = usePhotoUploads({ keys: value, max, onChange });
  const several = max > 1;
  const busy = photos.some((photo) => !photo.key);
  const failure = photos.find((photo) => photo.failure)?.failure;
  const complaint = failure ?? problem ?? error;
  const place = several && photos.length > 0 ? styles.cell : styles.whole;

  useEffect(() => {
    onBusyChange?.(busy, failure ? STUCK : UNDER_WAY);
  }, [busy, failure, onBusyChange]);

  return (
    <View role="group" aria-label={label} style={styles.field}>
      <View style={styles.heading}>
        <Text aria-hidden variant="label">
          {label}
        </Text>
        {several && <Text variant="caption">{`${photos.length} of ${max}`}</Text>}
      </View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <TapGuard key={photo.id} contents={index} style={place}>
            <PhotoTile
              photo={photo}
              name={several ? `photo ${index + 1}` : "photo"}
              isCover={several && index === 0}
              style={several ? styles.square : styles.landscape}
              onRemove={() => remove(photo.id)}
              onRetry={() => retry(photo.id)}
              onMoveEarlier={index > 0 ? () => moveEarlier(index) : undefined}
            />
          </TapGuard>
        ))}
        {photos.length < max && (
          <View style={place}>
            <Touchable onPress={add} style={[styles.add, photos.length > 0 ? styles.square : styles.firstAdd]}>
              <Icon grows name={photos.length > 0 ? "add" : "images-outline"} size={26} />
              <Text variant="strong" color="action" centered>
                {several ? "Add photos" : "Add photo"}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {denied && (
        <Banner
          tone="warning"
          title="Photo access is off"
          message="To add a photo, allow access in Settings. Only the photos that you choose are uploaded."
          action={{ label: "Open Settings", onPress: () => Linking.openSettings() }}
        />
      )}
      <FieldError message={complaint} />
      {Boolean(hint) && !complaint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

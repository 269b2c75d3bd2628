import * as ImagePicker from "expo-image-picker";

/** Opens the photo library. Resolves to the chosen assets, none if the student backs out, or null without access. */
export async function pickPhotos(limit) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return null;
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return assets ?? [];
}

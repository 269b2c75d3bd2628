import { Platform, Share } from "react-native";

/** Opens the system's share sheet. Android has no field for a link, so there it goes in the text. */
export function share({ title, url }) {
  return Share.share(Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` });
}

import * as Clipboard from "expo-clipboard";
import { toast } from "../toast";

/** Opens the browser's share sheet, or copies the link where there is none, as on most desktops. */
export async function share({ title, url }) {
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const dismissed = error.name === "AbortError";
    if (!dismissed) toast((await Clipboard.setStringAsync(url)) ? "Link copied" : "The link couldn’t be copied.");
  }
}

import * as Linking from "expo-linking";
import { ensureOnline } from "../../utils/connectivity";
import { toast } from "../../utils/toast";

/** Hands an .ics address to the system, which passes it to the calendar app. */
export async function openInCalendar(url) {
  if (ensureOnline()) await Linking.openURL(url).catch(() => toast("No calendar app on this device could open it."));
}

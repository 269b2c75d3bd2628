import * as Linking from "expo-linking";
import { toast } from "./toast";

const EXTENSION = /(?:extension|ext\.?|x)\s*(?=\d+$)/i;

/** Opens the dialer on a number as people write it. An extension is dialed after a pause. */
export function dial(number) {
  const digits = number.replace(EXTENSION, ",").replace(/[^\d+,]/g, "");
  return Linking.openURL(`tel:${digits}`).catch(() =>
    toast(`This device can’t make calls. Dial ${number} on a phone.`),
  );
}

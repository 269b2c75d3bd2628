import * as WebBrowser from "expo-web-browser";
import { toast } from "../toast";
import { isWebAddress } from "./isWebAddress";

/** Opens an http(s) address in the in-app browser. */
export async function openInBrowser(url) {
  if (isWebAddress(url)) await WebBrowser.openBrowserAsync(url).catch(() => toast("That link couldn’t be opened."));
}

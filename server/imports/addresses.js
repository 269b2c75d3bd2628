import { resolve } from "node:path";
import { FeedError } from "./FeedError.js";

export const isWebAddress = (address) => /^(https?|webcal):\/\//i.test(address);

export function toUrl(address) {
  const url = URL.parse(String(address).replace(/^webcal:/i, "https:"));
  if (!url) throw new FeedError("That is not a valid web address.");
  return url;
}

/** A source whose `url` is a file is found from the settings file's folder. */
export const located = (source, { folder }) =>
  isWebAddress(source.url) ? source : { ...source, url: resolve(folder, source.url) };

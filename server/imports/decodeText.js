import { isUtf8 } from "node:buffer";
import iconv from "iconv-lite";

const UTF8_CHARACTER = /[\xc2-\xdf][\x80-\xbf]|[\xe0-\xf4][\x80-\xbf]{2}/;
const FOLD_INSIDE_CHARACTER = /\r?\n[ \t](?=[\x80-\xbf])/g;

/** Turns a feed's bytes into text. The bytes decide, because files have no charset and servers often state a wrong one. */
export function decodeText(bytes) {
  const mark = bytes.subarray(0, 2).toString("hex");
  if (mark === "fffe" || mark === "feff") return iconv.decode(bytes, "utf-16");
  if (isUtf8(bytes)) return iconv.decode(bytes, "utf-8");

  const raw = bytes.toString("latin1");
  // Some calendars fold a long line in the middle of a character.
  const mended = raw.replace(FOLD_INSIDE_CHARACTER, "");
  return UTF8_CHARACTER.test(mended)
    ? iconv.decode(Buffer.from(mended, "latin1"), "utf-8")
    : iconv.decode(bytes, "windows-1252");
}

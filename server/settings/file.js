import { isUtf8 } from "node:buffer";
import { readFileSync } from "node:fs";
import JSON5 from "json5";

// A comment, a brace, or a quoted or bare word with the colon that makes it a key.
const TOKEN = /\/\/.*|\/\*[^]*?\*\/|[{}]|("(?:[^"\\]|\\[^])*"|'(?:[^'\\]|\\[^])*'|[\w$]+)(\s*:)?/g;

/** What a settings file holds. JSON5 forgives the comments and trailing commas that hand editing leaves. */
export function readSettingsFile(file) {
  const text = readText(file);
  let content;
  try {
    content = JSON5.parse(text);
  } catch ({ lineNumber, columnNumber }) {
    throw new Error(
      `${file} is not valid JSON at line ${lineNumber}, column ${columnNumber}. ` +
        "Look there and just before for a missing comma, quote or bracket, or a curly quote.",
    );
  }
  refuseRepeatedKey(text, file);
  return content;
}

function readText(file) {
  let bytes;
  try {
    bytes = readFileSync(file);
  } catch (error) {
    if (!["ENOENT", "EISDIR"].includes(error.code)) throw error;
    throw new Error(`There is no settings file at ${file}. Make one with: belltower init`);
  }
  if (!isUtf8(bytes)) throw new Error(`${file} is not UTF-8 text. Save it as UTF-8.`);
  return bytes.toString();
}

/** A parser keeps only the last of two equal keys, so a pasted second "eventSources" would drop the first unnoticed. */
function refuseRepeatedKey(text, file) {
  const objects = [];
  for (const { 0: token, 1: word, 2: colon, index } of text.matchAll(TOKEN)) {
    if (token === "{") objects.push(new Set());
    if (token === "}") objects.pop();
    if (!colon) continue;
    const key = word.replace(/^["']|["']$/g, "");
    if (objects.at(-1).has(key)) {
      const line = text.slice(0, index).split("\n").length;
      throw new Error(`${file}: ${key} is given a second time at line ${line}. Join the two.`);
    }
    objects.at(-1).add(key);
  }
}

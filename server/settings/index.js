import { readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import JSON5 from "json5";
import { parseOrExplain } from "./explain.js";
import { settingsSchema } from "./schema.js";

/** Checks settings and fills in defaults. Paths in them are relative to the result's `folder`. */
export const parseSettings = (input, file = "settings") => ({
  ...parseOrExplain(settingsSchema, input, file),
  folder: dirname(resolve(file)),
});

function readJson(file) {
  try {
    // JSON5 forgives the comments and trailing commas that hand editing leaves, and places a mistake by line.
    return JSON5.parse(new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file)));
  } catch (error) {
    if (error.code === "ENOENT") throw new Error(`There is no settings file at ${file}. Make one with: belltower init`);
    throw new Error(`${file} is not readable as UTF-8 JSON: ${error.message.replace("JSON5: ", "")}`);
  }
}

export const readSettings = (file) => parseSettings(readJson(file), file);

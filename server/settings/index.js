import { dirname, resolve } from "node:path";
import { parseOrExplain } from "./explain.js";
import { readSettingsFile } from "./file.js";
import { settingsSchema } from "./schema.js";

/** Checks settings and fills in defaults. Paths in them are relative to the result's `folder`. */
export const parseSettings = (input, file = "settings") => ({
  ...parseOrExplain(settingsSchema, input, file),
  folder: dirname(resolve(file)),
});

export const readSettings = (file) => parseSettings(readSettingsFile(file), file);

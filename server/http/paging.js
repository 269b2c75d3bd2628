import * as z from "zod";

function decodeCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, "base64url"));
  } catch {
    return null;
  }
}

/**
 * The `cursor` and `limit` of a list's query schema. `keys` holds a schema for each value that orders the list,
 * and the parsed cursor is an array of those values.
 */
export function pageQuery(keys, { defaultLimit = 50, maxLimit = 200 } = {}) {
  const position = z.tuple(keys);
  const limitError = "limit must be a whole number from 1.";
  return {
    cursor: z
      .string()
      .transform((text, context) => {
        const { data } = position.safeParse(decodeCursor(text));
        if (!data) context.addIssue("That page is not available. Load the list again.");
        return data;
      })
      .optional()
      .describe("The nextCursor of the page before."),
    limit: z.coerce
      .number({ error: limitError })
      .int(limitError)
      .min(1, limitError)
      .overwrite((limit) => Math.min(limit, maxLimit))
      .default(defaultLimit)
      .describe(`A page holds at most ${maxLimit} items, whatever is asked.`),
  };
}

/** Makes a page from up to `limit + 1` rows. `positionOf(row)` gives the values that `pageQuery` was told of. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  const more = rows.length > limit;
  return {
    items,
    nextCursor: more ? Buffer.from(JSON.stringify(positionOf(items.at(-1)))).toString("base64url") : null,
  };
}

/** A list that is always sent whole. */
export const wholeList = (items) => ({ items, nextCursor: null });

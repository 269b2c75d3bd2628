import * as z from "zod";

const KINDS = { array: "a list in [square brackets]", object: "keys in {curly braces}", string: 'text in "quotes"' };

/** Zod's own wording is for programmers. */
function plainMessage({ code, expected, values, options = values }) {
  if (code === "invalid_type") return KINDS[expected] && `Use ${KINDS[expected]}.`;
  return options && `Use one of ${options.join(", ")}.`;
}

const keyOf = (path) => z.core.toDotPath(path) || "the file";

/** Gives `[key, sentence]` for each key that an issue is about. */
function describe({ code, path, keys, input, message }) {
  if (code === "unrecognized_keys") {
    return keys.map((name) => keyOf([...path, name])).map((key) => [key, `${key} is not a setting.`]);
  }
  const key = keyOf(path);
  if (code !== "custom" && input === undefined) return [[key, `${key} is missing.`]];
  return [[key, `${key}: ${message.replace(/\.?$/, ".")}`]];
}

/** Parses settings, or throws one line that names each faulty key, once. */
export function parseOrExplain(schema, input, origin) {
  const { data, error } = schema.safeParse(input, { reportInput: true, error: plainMessage });
  if (!error) return data;
  const faults = error.issues.flatMap(describe);
  const firsts = faults.filter(([key], index) => faults.findIndex(([other]) => other === key) === index);
  throw new Error(`${origin}: ${firsts.map(([, sentence]) => sentence).join(" ")}`);
}

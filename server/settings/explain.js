import * as z from "zod";

function describe(issue) {
  if (issue.code === "unrecognized_keys") {
    return issue.keys.map((key) => `${z.core.toDotPath([...issue.path, key])} is not a setting.`).join(" ");
  }
  const key = z.core.toDotPath(issue.path) || "the file";
  const missing = issue.code !== "custom" && issue.input === undefined;
  return missing ? `${key} is missing.` : `${key}: ${issue.message.replace(/\.?$/, ".")}`;
}

/** Parses settings, or throws one line that names each faulty key. */
export function parseOrExplain(schema, input, origin) {
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (error) throw new Error(`${origin}: ${error.issues.map(describe).join(" ")}`);
  return data;
}

/** A request that is turned down. Its message is shown to the student as it stands. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfter, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { status, code, fields, retryAfter });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** `fields` maps each faulty field to its message. */
export const invalid = (fields) => new Refusal(400, "invalid", Object.values(fields)[0], { fields });

export const signInRequired = () => new Refusal(401, "sign_in_required", "Sign in to continue.");

export const forbidden = (message) => new Refusal(403, "forbidden", message);

export const banned = () =>
  new Refusal(403, "banned", "Your account is suspended. You can still browse, but not post, sell or message.");

/** Also the answer for whatever the caller may not see. */
export const notFound = (thing = "page") => new Refusal(404, "not_found", `This ${thing} is not available.`);

/** As in `findEvent(…).then(orNotFound("event"))`. */
export const orNotFound = (thing) => (found) => found || Promise.reject(notFound(thing));

export const tooLarge = (message = "That is too much to send at once.", fields) =>
  new Refusal(413, "too_large", message, { fields });

export const conflict = (code, message) => new Refusal(409, code, message);

/** Parses input with a zod schema, or refuses it with the first message for each field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const issue of error.issues) fields[issue.path[0] ?? "request"] ??= issue.message;
  throw invalid(fields);
}

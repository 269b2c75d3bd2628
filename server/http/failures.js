import { DatabaseUnavailable, isMissingReference } from "../db/errors.js";
import { sendJson } from "./json.js";
import { notFound, Refusal, tooLarge } from "./refusals.js";

function classify(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) {
    return new Refusal(503, "unavailable", "Belltower is having trouble. Try again in a moment.", { retryAfter: 5 });
  }
  if (isMissingReference(error)) return notFound("item");
  // Express and its body parser give the caller's mistakes a 4xx status.
  if (error.status === 404) return notFound();
  if (error.status === 413) return tooLarge();
  if (error.status < 500) return new Refusal(error.status, "malformed", "That request could not be read.");
  return new Refusal(500, "internal", "Something went wrong on our side. Try again.");
}

/** What to tell the caller about any error. Those that are the server's own are logged. */
export function toRefusal(error, log) {
  const refusal = classify(error);
  // The stack alone: a database error's other fields can quote a student's text.
  if (refusal.status >= 500) log.error((error.cause ?? error).stack);
  return refusal;
}

export const answerFailures = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = toRefusal(error, log);
  if (refusal.retryAfter) response.setHeader("Retry-After", refusal.retryAfter);
  if (refusal.status === 401) response.setHeader("WWW-Authenticate", "Bearer");
  return sendJson(request, response, refusal.status, { error: refusal });
};

import { AxiosError } from "axios";
import { http } from "../../../app/src/utils/http";

class Refusal {
  constructor(status, error) {
    Object.assign(this, { status, data: { error } });
  }
}

/** An answer that refuses as the server does. */
export const refusal = (status, code, message, fields) => new Refusal(status, { code, message, fields });

/** An answer that never arrives. */
export const UNREACHABLE = Symbol("unreachable");

/**
 * Puts a table of answers behind the app's axios instance. Keys read "GET /campus"; a value is the body, or a
 * function of `{ params, body, headers }` that gives it. Anything else is a 404, or the answer under "*".
 * @returns `answers`, which a test may change, and `calls(key)`, the requests made so far
 */
export function fakeServer(answers) {
  const requests = [];

  http.defaults.adapter = async (config) => {
    const key = `${config.method.toUpperCase()} ${config.url.split("?")[0]}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { key, params: config.params ?? {}, body, headers: config.headers.toJSON() };
    requests.push(request);

    const entry = key in answers ? answers[key] : (answers["*"] ?? refusal(404, "not_found", `No answer for ${key}.`));
    const answer = await (typeof entry === "function" ? entry(request) : entry);
    if (answer === UNREACHABLE) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    if (answer instanceof Refusal)
      throw new AxiosError("Refused", AxiosError.ERR_BAD_REQUEST, config, null, { ...answer });
    return { status: 200, data: answer, config };
  };

  return { answers, calls: (key) => requests.filter((request) => request.key === key) };
}

import { STATUS_CODES } from "node:http";
import { createRequire } from "node:module";
import { formatDistanceStrict } from "date-fns";
import * as z from "zod";
import { SECOND } from "../../domain/time.js";
import { ANSWERS, successStatus } from "./answers.js";
import { listRoutes } from "./routes.js";
import * as shapes from "./shapes.js";

export const REFERENCE_FILE = new URL("../../docs/openapi.json", import.meta.url);

const JSON_TYPE = "application/json";
const UPLOAD = { type: "object", required: ["file"], properties: { file: { type: "string", format: "binary" } } };
const SECURITY = { open: [], anyone: [{}, { token: [] }], account: [{ token: [] }], moderator: [{ token: [] }] };

const addressOf = (name) => `#/components/schemas/${name}`;
const withoutHeading = ({ $schema, $id, ...schema }) => schema;

/** Drops what only repeats a format or a type, and leaves room for fields that a later release adds. */
function override({ jsonSchema: schema }) {
  if (schema.format) delete schema.pattern;
  if (schema.maximum === Number.MAX_SAFE_INTEGER) delete schema.maximum;
  if (schema.additionalProperties === false) delete schema.additionalProperties;
}

const describeInput = (schema) => withoutHeading(z.toJSONSchema(schema, { io: "input", override }));

/** The named shapes, and each route's answer with references to them. */
function describeAnswers() {
  const registry = z.registry();
  for (const [id, schema] of Object.entries({ ...shapes, ...ANSWERS })) {
    if (!registry.has(schema)) registry.add(schema, { id });
  }
  const { schemas } = z.toJSONSchema(registry, { uri: addressOf, override });
  return {
    named: Object.fromEntries(Object.keys(shapes).map((name) => [name, withoutHeading(schemas[name])])),
    of(schema) {
      const { id } = registry.get(schema);
      return id in shapes ? { $ref: addressOf(id) } : withoutHeading(schemas[id]);
    },
  };
}

function parametersIn(place, fields) {
  if (!fields) return [];
  const { properties, required = [] } = describeInput(fields);
  return Object.entries(properties).map(([name, { description, ...schema }]) => ({
    name,
    in: place,
    required: required.includes(name),
    description,
    schema,
  }));
}

function notesOn({ access, evenIfBanned, rateLimit }) {
  const period = rateLimit && formatDistanceStrict(rateLimit.seconds * SECOND, 0);
  return [
    access === "moderator" && "For moderators only.",
    evenIfBanned && "Open to a banned account too.",
    rateLimit && `An account may call this ${rateLimit.count} times in ${period}.`,
  ].filter(Boolean);
}

function describeRoute(route, answers) {
  const { summary, body, consumes, produces } = route;
  const parameters = [...parametersIn("path", route.params), ...parametersIn("query", route.query)];
  const sent = body ? { [JSON_TYPE]: { schema: describeInput(body) } } : consumes && { [consumes]: { schema: UPLOAD } };
  const answer = ANSWERS[route.name];
  const content = answer ? { [JSON_TYPE]: { schema: answers.of(answer) } } : produces && { [produces]: {} };
  const status = successStatus(route);
  return {
    operationId: route.name
      .toLowerCase()
      .replaceAll(":", "by-")
      .replace(/\W+(\w)/g, (gap, letter) => letter.toUpperCase()),
    tags: [route.path.split("/")[1]],
    summary,
    description: notesOn(route).join(" ") || undefined,
    security: SECURITY[route.access],
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: sent && { required: true, content: sent },
    responses: {
      [status]: { description: STATUS_CODES[status], content },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

export function describeApi() {
  const { version } = createRequire(import.meta.url)("../../package.json");
  const answers = describeAnswers();
  const paths = {};
  for (const route of listRoutes()) {
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] = describeRoute(route, answers);
  }
  const refusal = { [JSON_TYPE]: { schema: answers.of(shapes.Refusal) } };
  return {
    openapi: "3.1.0",
    info: {
      title: "Belltower",
      version,
      description: "Written by `npm run openapi`. See api.md for conventions, errors and limits, and chat.md for /ws.",
    },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: { Refusal: { description: "Any 4xx or 5xx answer", content: refusal } },
      schemas: answers.named,
    },
  };
}

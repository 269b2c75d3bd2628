// Each arbitrary here gives a function that spoils one part of a good request or frame, and leaves the rest valid.
import fc from "fast-check";
import * as z from "zod";
import { sendFrameSchema } from "../../../domain/schemas/chat.js";
import { awkwardText, badCursor, badHeader, badJson, badValue } from "./badValues.js";

const often = (arbitrary) => ({ arbitrary, weight: 6 });
const inAddress = (value) =>
  encodeURIComponent(typeof value === "string" ? value.toWellFormed() : JSON.stringify(value));

/** One or two of a zod schema's fields, as `[name, value]`. */
function badFields(schema, ids) {
  const fields = Object.entries(z.toJSONSchema(schema, { io: "input" }).properties).map(([name, field]) =>
    fc.tuple(fc.constant(name), name === "cursor" ? badCursor(ids) : badValue(field, ids)),
  );
  return fc.array(fc.oneof(...fields), { minLength: 1, maxLength: 2 });
}

function badUpload(photo) {
  const at = fc.nat(photo.length - 1);
  const bytes = fc.oneof(
    fc.uint8Array(),
    at.map((length) => photo.subarray(0, length)),
    often(fc.tuple(at, fc.nat(255)).map(([index, byte]) => photo.with(index, byte))),
  );
  const field = fc.oneof(often(fc.constant("file")), awkwardText);
  return fc.array(fc.tuple(field, bytes, awkwardText), { maxLength: 2 }).map((files) => () => {
    const body = new FormData();
    for (const [name, content, fileName] of files) body.append(name, new Blob([content]), fileName);
    return { body };
  });
}

/** Gives `spoil(goodBody)`, which returns any of `{ param, query, body, headers }` to use instead of the good ones. */
export function requestSpoilers(route, { ids, photo }) {
  const spoilers = [
    badHeader.map((headers) => () => ({ headers })),
    awkwardText.map((text) => () => ({ query: `${inAddress(text)}=%zz&a[b]=1` })),
  ];
  if (route.method !== "GET") spoilers.push(badJson.map((body) => () => ({ body })));
  if (route.consumes) spoilers.push(often(badUpload(photo)));
  if (route.params) {
    const values = badFields(route.params, ids).map(([[, value]]) => inAddress(value));
    // An empty or dotted segment would lead to another route.
    const params = fc.oneof(often(values), fc.constantFrom("%zz", "%ff")).filter((param) => !/^\.*$/.test(param));
    spoilers.push(often(params.map((param) => () => ({ param }))));
  }
  if (route.query) {
    const toQuery = (fields) => fields.map(([name, value]) => `${name}=${inAddress(value)}`).join("&");
    spoilers.push(often(badFields(route.query, ids).map((fields) => () => ({ query: toQuery(fields) }))));
  }
  if (route.body) {
    const spoiler = (fields) => (good) => ({ body: JSON.stringify({ ...good, ...Object.fromEntries(fields) }) });
    spoilers.push({ arbitrary: badFields(route.body, ids).map(spoiler), weight: 15 });
  }
  return fc.oneof(...spoilers);
}

/** Gives `spoil(goodFrame)`, which returns what to send. */
export function frameSpoilers({ ids }) {
  const fields = badFields(sendFrameSchema.extend({ token: z.string() }), ids);
  return fc.oneof(
    badJson.map((text) => () => text),
    often(fields.map((changes) => (good) => JSON.stringify({ ...good, ...Object.fromEntries(changes) }))),
  );
}

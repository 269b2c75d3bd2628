// Values at and beyond the edges of what a field's JSON Schema allows, as fast-check arbitraries.
import fc from "fast-check";

const TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud800", "abc\udfff", "\u202eabc", "\uffff", "İẞǅ", "ﷺ".repeat(40), "e\u0301\u0301"],
  ...["'", '"', "\\", "'; --", "$1", "%", "_", "{a,b}", "a:* | !b & (", "<b>bold</b>", "one\r\ntwo: three", "a,,b"],
  ...["null", "NaN", "Infinity", "-0", "1e400", "0x10", "true", "__proto__", "constructor", "toString"],
];
const NUMBERS = [0, -1, 1, 0.5, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308];
const DATES = ["0000-01-01", "1969-12-31", "1970-01-01", "2027-02-29", "2028-02-29", "2199-12-31", "9999-12-31"];
const CLOCKS = ["00:00:00", "23:59:59.9999999", "23:59:60", "24:00:00", "12:00", `12:00:00.${"1".repeat(200)}`];
const OFFSETS = ["", "+14:00", "-16:00", "+23:59"];
const ADDRESSES = ["javascript:void(0)", "https://", "http://[", "https://example.org/\0", "https://é.example.org/%zz"];

const oneOf = (values) => fc.constantFrom(...values);
const instants = oneOf([
  ...DATES.map((date) => `${date}T23:00:00-05:00`),
  ...CLOCKS.map((clock) => `2090-01-31T${clock}Z`),
  ...OFFSETS.map((offset) => `2090-01-31T12:00:00${offset}`),
]);

export const awkwardText = fc.oneof(oneOf(TEXTS), fc.string({ unit: "binary" }));

const anyValue = fc.oneof(
  awkwardText,
  oneOf([...NUMBERS, undefined, null, true, [], [[]], [null], {}, { length: 1e9 }, { toString: 1 }]),
  fc.jsonValue({ maxDepth: 2 }),
);

function edgesOf(schema, ids) {
  const { anyOf, items, format, minimum = 0, maximum = 0, minLength = 1, maxLength = 3000 } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((option) => edgesOf(option, ids)));
  if (schema.enum) return oneOf(schema.enum);
  if (items) return fc.array(badValue(items, ids), { maxLength: 8 });
  if (schema.type === "boolean") return fc.boolean();
  if (schema.type === "integer") return oneOf([minimum - 1, minimum, maximum, maximum + 1]);
  const formats = { uuid: oneOf(ids), date: oneOf(DATES), "date-time": instants, uri: oneOf(ADDRESSES) };
  const lengths = oneOf([Math.max(0, minLength - 1), minLength, maxLength, maxLength + 1]);
  return formats[format] ?? fc.tuple(oneOf([...'a9 🔔ﷺ"\n']), lengths).map(([unit, length]) => unit.repeat(length));
}

/** `ids` are those of real things of every kind, which get a value past the check that its thing exists. */
export const badValue = (schema, ids) => fc.oneof(anyValue, edgesOf(schema, ids));

/** Cursors in the shapes that lists use, with values from the edges. */
export function badCursor(ids) {
  const [id, number, flag] = [oneOf(ids), oneOf(NUMBERS), fc.boolean()];
  const shapes = [
    [instants, id],
    [number],
    [flag, instants, id],
    [flag, number, instants, id],
    [instants, id, instants, id],
  ];
  return fc
    .oneof(fc.array(anyValue), ...shapes.map((shape) => fc.tuple(...shape)))
    .map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));
}

export const badJson = fc.oneof(
  oneOf(["", "{", "[]", "null", "1", '"text"', '{"__proto__":{"role":"moderator"}}', '\ufeff{"a":1}', '{"a":1e999}']),
  oneOf(["[".repeat(8000) + "]".repeat(8000), `{"a":"${"x".repeat(40_000)}"}`]),
  fc.uint8Array({ maxLength: 200 }),
);

export const badHeader = oneOf([
  ...["", "Bearer", "Bearer wrong", "Basic é", `Bearer ${"x".repeat(4000)}`].map((Authorization) => ({
    Authorization,
  })),
  ...["", "text/plain", "application/json; charset=utf-7", "application/json; charset=none", "application/json;;="]
    .concat("multipart/form-data", "multipart/form-data; boundary=x")
    .map((type) => ({ "Content-Type": type })),
  ...["gzip", "br", "deflate", "other"].map((coding) => ({ "Content-Encoding": coding })),
  ...[{ "If-None-Match": "*" }, { Range: "bytes=9-1" }, { "Accept-Encoding": ";q=x" }, { "X-Forwarded-For": ",é" }],
]);

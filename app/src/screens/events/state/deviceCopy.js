// A browser gives the whole app about 5 MB, so the device's copy of the events is packed and has a limit.
// Each distinct value is written once, which makes the further dates of a series nearly free.
const MAX_CHARACTERS = 1_500_000;
const CHARACTERS_PER_REFERENCE = 4;

/** Packs as many events as fit, soonest first. A month that is cut loses its version, so it is fetched again. */
export function packMonths(months) {
  const fields = Object.keys(months.find(({ items }) => items.length > 0)?.items[0] ?? {});
  const places = new Map();
  let size = 0;

  function placeOf(value) {
    size += CHARACTERS_PER_REFERENCE;
    if (!places.has(value)) {
      places.set(value, places.size);
      size += JSON.stringify(value).length;
    }
    return places.get(value);
  }

  const packed = months.map(({ month, version, items }) => {
    const rows = [];
    for (const event of items) {
      if (size > MAX_CHARACTERS) return { month, version: null, rows };
      rows.push(fields.map((field) => placeOf(event[field] ?? null)));
    }
    return { month, version, rows };
  });
  return { fields, values: [...places.keys()], months: packed };
}

export const isEvent = ({ id, title, start, end }) =>
  typeof id === "string" && typeof title === "string" && Date.parse(start) <= Date.parse(end);

/** Gives null for a damaged copy. */
export function unpackMonths({ fields, values, months }) {
  function toEvent(row) {
    const event = {};
    for (let index = 0; index < fields.length; index += 1) event[fields[index]] = values[row[index]];
    return event;
  }

  try {
    const unpacked = months.map(({ rows, ...month }) => ({ ...month, items: rows.map(toEvent) }));
    return unpacked.every(({ items }) => items.every(isEvent)) ? unpacked : null;
  } catch {
    return null;
  }
}

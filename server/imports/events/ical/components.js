import ical from "node-ical";
import { FeedError } from "../../FeedError.js";

// node-ical reads a time without a known zone in the process's zone, merges events that share a UID, and leaves
// categories escaped. Under an X- name it hands these properties over as they were written.
const KEPT_AS_WRITTEN = /^(?=(?:UID|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|CATEGORIES)[;:])/gm;
// Converting these times would be the slowest part of reading, and nothing uses them.
const UNUSED = /^(?:DTSTAMP|CREATED|LAST-MODIFIED|DUE)[;:].*\n/gm;
const PROPERTY_NAME = /^(?:(?:begin|end):[a-z]+[ \t]*$|[a-z][a-z-]*(?=[;:]))/gim;

/** Checks that the text is a whole calendar, and cuts it into its own properties, its zones and its events. */
export function splitCalendar(text) {
  const unfolded = text
    .replace(/\r+\n?/g, "\n")
    .replace(/\n[ \t]/g, "")
    .replace(/[\u2028\u2029]/g, "\\n")
    .trim()
    .replace(PROPERTY_NAME, (name) => name.trimEnd().toUpperCase());

  if (!/^BEGIN:VCALENDAR$/m.test(unfolded)) {
    throw new FeedError("The feed is not iCalendar: it has no BEGIN:VCALENDAR line.");
  }
  if (unfolded.lastIndexOf("\nEND:VCALENDAR") <= unfolded.lastIndexOf("\nBEGIN:")) {
    throw new FeedError("The calendar is cut short: it has no closing END:VCALENDAR line.");
  }
  const events = blocks(unfolded, "VEVENT");
  if (events.includes(undefined) || events.length !== (unfolded.match(/^END:VEVENT$/gm)?.length ?? 0)) {
    throw new FeedError("The calendar is damaged: its BEGIN:VEVENT and END:VEVENT lines do not pair up.");
  }
  return {
    property: (name) => new RegExp(`^${name}(?:;[^:\\n]*)?:(.*)`, "m").exec(unfolded)?.[1].trim(),
    zones: blocks(unfolded, "VTIMEZONE").filter(Boolean),
    events,
  };
}

/** Each component of one kind, with undefined in place of one that is never closed. */
function blocks(text, kind) {
  const [, ...parts] = text.split(`\nBEGIN:${kind}\n`);
  return parts.map((part) => {
    const end = part.search(new RegExp(`^END:${kind}$`, "m"));
    return end < 0 ? undefined : `BEGIN:${kind}\n${part.slice(0, end)}END:${kind}`;
  });
}

/** The VEVENT in some text, or undefined if node-ical cannot read it. */
export function parseEvent(text) {
  try {
    return Object.values(ical.sync.parseICS(text)).find((part) => part?.type === "VEVENT");
  } catch {
    return undefined;
  }
}

/**
 * One VEVENT's properties, under node-ical's names: lower case, but for those with an X- or kept as written.
 * `all` gives each as `{value, params}`, and `text` the first one's value.
 */
export function readProperties(block) {
  const event = parseEvent(block.replace(UNUSED, "").replace(KEPT_AS_WRITTEN, "X-"));
  if (!event) throw new FeedError("The calendar is damaged: an event's BEGIN and END lines do not pair up.");

  const all = (name) =>
    [event[name] ?? []].flat().map((it) => ({ value: String(it.val ?? it), params: it.params ?? {} }));
  return { all, text: (name) => (event[name] === undefined ? undefined : all(name)[0]?.value.trim()) };
}

import { decodeHTMLStrict } from "entities";
import { offersFreeFood } from "../../../domain/freeFood.js";
import { pictureType } from "../../../domain/pictures.js";
import { searchWords } from "../../../domain/search.js";
import { plainLine, plainText } from "../plainText.js";
import { digest } from "./digest.js";
import { categoryOf } from "./meaning/category.js";
import { tidyDescription } from "./meaning/description.js";
import { awayTest, isListedAsAway, isListedGame } from "./meaning/games.js";
import { readTitle } from "./meaning/title.js";
import { HOUR } from "./units.js";

const ASSUMED_LENGTH = 2 * HOUR;
// Keeps the longest description within what PostgreSQL can index.
const MAX_SEARCH_WORDS = 2000;
const NO_PLACE = /^(none|n\/a)$|\b((sign|log) ?in|register|rsvp) to (download|see|view|display)\b/i;
// Google gives an address in place of a name that it does not know.
const MAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.\w+$/;

/** Turns any reader's entries into events as Belltower stores them. Times are epoch milliseconds. */
export function toEvents(entries, source) {
  // A series repeats its text hundreds of times, and reading text is the slow part.
  const described = new Map();
  const events = new Map();
  for (const entry of entries) {
    const { externalId, occurrence, start, end, allDay } = entry;
    const textKey = digest([entry.title, entry.description, entry.location, entry.organizer, entry.labels]);
    if (!described.has(textKey)) described.set(textKey, describe(entry, source));
    const { calledOff, writtenTitle, ...text } = described.get(textKey);
    const link = webLink(entry.link);
    events.set(`${externalId}\n${occurrence}`, {
      externalId,
      occurrence,
      ...text,
      description: tidyDescription(text.description, { title: writtenTitle, link }),
      start,
      end: end > start ? end : start + ASSUMED_LENGTH,
      endKnown: end > start,
      allDay,
      timeTba: allDay && (source.type === "athletics" || isListedGame(text)),
      cancelled: entry.cancelled || calledOff,
      sourceType: source.type,
      sourceUrl: link ?? source.pageUrl,
    });
  }
  const all = [...events.values()].sort((a, b) => a.start - b.start);
  const isAway = source.type === "athletics" ? awayTest(all) : isListedAsAway;
  return all.map((event) => Object.assign(event, { away: isAway(event) }));
}

function describe(entry, source) {
  const writtenTitle = plainLine(entry.title);
  const { title, calledOff } = readTitle(writtenTitle);
  const description = plainText(entry.description);
  const place = plainLine(entry.location).replace(/^[, ]+|,$/g, "");
  const location = NO_PLACE.test(place) ? "" : place;
  const organizer = plainLine(entry.organizer).replace(MAIL_ADDRESS, "") || null;
  const labels = (entry.labels ?? []).map(plainLine).filter(Boolean);
  const freeFood = offersFreeFood({ title, description, labels });
  const category = categoryOf(
    { title, description, organizer, labels, freeFood, studentRun: entry.studentRun },
    source,
  );
  return {
    title,
    description,
    location,
    organizer,
    category,
    freeFood: freeFood || category === "free_food",
    picture: pictureType({ title, description, category }),
    // By name, since most publishers give each date of a series an id of its own.
    seriesKey: digest([source.id, title.toLowerCase(), organizer]),
    search: searchWords(title, location, organizer, description).slice(0, MAX_SEARCH_WORDS).join(" "),
    calledOff,
    writtenTitle,
  };
}

export function webLink(text) {
  const url = text && URL.parse(decodeHTMLStrict(text));
  return /^https?:$/.test(url?.protocol) ? url.href : undefined;
}

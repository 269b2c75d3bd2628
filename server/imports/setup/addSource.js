import { relative, resolve } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { lacksScheme } from "../../settings/eventSources.js";
import { isWebAddress } from "../addresses.js";
import { FeedError } from "../FeedError.js";
import { countItems, listItems } from "../listing.js";
import { listSources } from "../sources.js";
import { guessEventSource, guessHall } from "./guessSource.js";

const PREVIEW_LINES = 5;
const USUAL_NAMES = {
  campus: { id: "calendar", name: "Campus calendar" },
  athletics: { id: "athletics", name: "Athletics" },
  dining: { id: "dining-hall", name: "Dining hall" },
};

/**
 * Tells a feed's format, prints a preview, and adds it to draft settings that will be saved in `folder`.
 * `purpose` is "events", "athletics" or "dining". Throws a FeedError if no feed is found.
 */
export async function addSource(draft, { purpose, address: given, folder }) {
  const address = lacksScheme(given) ? `https://${given}` : given;
  const key = purpose === "dining" ? "diningHalls" : "eventSources";
  const { certain, candidates } = purpose === "dining" ? guessHall(address) : guessEventSource(address);
  const typed = candidates.map((entry) => (purpose === "athletics" ? { ...entry, type: purpose } : entry));
  console.log(`Looking at ${address} ...`);
  const { entry, error } = await firstThatReads({ certain, candidates: typed }, (candidate) => ({
    campus: draft.campus,
    folder: ".",
    [key]: [candidate],
  }));

  if (error && !certain) throw new FeedError(`Found no feed at ${address}. ${error.message}`);
  if (error) console.log(`  Kept as ${entry.format}, though it cannot be read now. ${error.message}`);
  const url = isWebAddress(entry.url) ? entry.url : relative(folder, resolve(entry.url));
  const source = { ...USUAL_NAMES[entry.type ?? purpose], ...entry, url };
  const known = draft[key].find((other) => isDeepStrictEqual(unnamed(other), unnamed(source)));
  if (known) console.log(`  Not added again: this is "${known.name}".`);
  else draft[key].push(withOwnId(source, draft[key]));
}

const unnamed = ({ id, name, ...feed }) => feed;

async function firstThatReads({ certain, candidates }, settingsWith) {
  let firstError;
  for (const entry of candidates) {
    // Left without a type, a feed can say for itself that it is a schedule of games.
    const settings = settingsWith(entry.type === "campus" ? { ...entry, type: undefined } : entry);
    const [{ kind, sample }] = listSources(settings);
    try {
      const { items, warnings } = await sample();
      console.log(`  Format ${entry.format}, ${countItems(kind, items)} coming up.`);
      const lines = listItems(kind, items.slice(0, PREVIEW_LINES), settings.campus.timeZone);
      for (const line of [...lines, ...warnings]) console.log(`    ${line}`);
      return { entry: items[0]?.sourceType ? { ...entry, type: items[0].sourceType } : entry };
    } catch (error) {
      if (!(error instanceof FeedError)) throw error;
      firstError ??= error;
      // A site that is down, or that asks to be left alone, is not asked at guessed paths.
      if (error.unreachable || error.status === 429 || (error.status === 403 && !certain)) break;
    }
  }
  return { entry: candidates[0], error: firstError };
}

function withOwnId(entry, others) {
  const taken = others.filter(({ id }) => id === entry.id || id.startsWith(`${entry.id}-`)).length;
  return taken === 0 ? entry : { ...entry, id: `${entry.id}-${taken + 1}`, name: `${entry.name} ${taken + 1}` };
}

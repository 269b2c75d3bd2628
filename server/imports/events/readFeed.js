import { isDeepStrictEqual } from "node:util";
import { isWebAddress, toUrl } from "../addresses.js";
import { FeedError } from "../FeedError.js";
import { refuseTooMany } from "./Page.js";
import { toEvents, webLink } from "./toEvents.js";

// One for each reading. Vendors give 100 rows at most, and other sizes put the breaks between pages elsewhere.
const PAGE_SIZES = [100, 97, 93, 89];
const MAX_PAGES = 300;
const MAX_WARNINGS = 20;

const READERS = {
  ics: () => import("./ics.js"),
  localist: () => import("./localist.js"),
  engage: () => import("./engage.js"),
};

/**
 * Reads every page of a source, through `load(address)`, into `{events, warnings, skippedIds, pageUrl, completeUntil}`.
 * `options` are the campus's `timeZone` and the `from` and `to` of `repeatWindow`.
 * It is all or nothing: a page that fails or falls short throws a FeedError.
 */
export async function readFeed(source, options, load) {
  const { pages, shifted } = await readUntilSteady(source, options, load);
  const [entries, warnings, skippedIds] = ["entries", "warnings", "skippedIds"].map((list) =>
    pages.flatMap((page) => page[list]),
  );
  if (skippedIds.length > 0 && pages.every((page) => page.readable === 0)) {
    throw new FeedError(`No event in the feed can be read. ${warnings.at(-1)}`);
  }
  const pageUrl = webLink(source.pageUrl ?? pages[0].siteUrl ?? siteOf(source.url)) ?? null;
  const events = toEvents(entries, {
    ...source,
    type: source.type ?? (pages[0].athletics ? "athletics" : "campus"),
    pageUrl,
  });
  if (shifted) warnings.unshift("The feed changed while its pages were read, so no event was taken as removed.");
  const unlisted = warnings.splice(MAX_WARNINGS).length;
  return {
    events,
    warnings: unlisted ? [...warnings, `And ${unlisted} more.`] : warnings,
    skippedIds,
    pageUrl,
    completeUntil: shifted ? 0 : pages[0].completeUntil,
  };
}

/**
 * When rows move between one request and the next, some fall between the pages, and the counts need not show it.
 * So several pages are the whole feed only once two readings in a row list the same events.
 */
async function readUntilSteady(source, options, load) {
  let earlier = [];
  let pages = [];
  for (const pageSize of PAGE_SIZES) {
    earlier = pages;
    pages = await readPages(source, { ...options, pageSize }, load);
    if (pages.length === 1) return { pages };
    if (earlier.length > 0 && fitTogether(earlier) && isDeepStrictEqual(idsOf(earlier), idsOf(pages))) {
      return { pages: earlier };
    }
  }
  return { pages: [...earlier, ...pages], shifted: true };
}

const idsOf = (pages) => pages.flatMap((page) => [...new Set(page.entries.map((entry) => entry.externalId))]).sort();

function fitTogether(pages) {
  const ids = idsOf(pages);
  return new Set(ids).size === ids.length && pages.every((page) => page.total === pages[0].total);
}

async function readPages(source, options, load) {
  const reader = await READERS[source.format]();
  // A file is read as it is, even if it is one page of many.
  const url = isWebAddress(source.url) ? source.url : undefined;
  const pages = [];
  let rowsRead = 0;
  let previous;
  do {
    const position = { ...options, url, pagesRead: pages.length, rowsRead };
    const text = await load(url ? reader.pageAddress(url, position) : source.url);
    if (!/\S/.test(text)) throw new FeedError("The feed is blank.");
    if (text.slice(0, 8).includes("\0")) throw new FeedError("The feed is not UTF-8 text. Save it as UTF-8.");
    if (/^\s*</.test(text))
      throw new FeedError("The source gave a web page, perhaps an error page, in place of a feed.");

    const page = reader.readPage(text, position);
    if (text.includes("\ufffd")) page.warnings.push("The feed is not all UTF-8, so some letters show as \ufffd.");
    const ids = page.entries.map((entry) => entry.externalId).join();
    const promised = page.more || pages[0]?.total !== undefined;
    const fallsShort = page.rows === 0 ? promised : ids !== "" && ids === previous;
    if (url && fallsShort) throw new FeedError(`The feed is incomplete: page ${pages.length + 1} has nothing new.`);
    if (pages.push(page) > MAX_PAGES) throw new FeedError(`The feed has more than ${MAX_PAGES} pages.`);
    rowsRead += page.rows;
    refuseTooMany(rowsRead);
    previous = ids;
  } while (url && pages.at(-1).more);
  return pages;
}

/** Where to send a student when an event has no link. Never the feed's own address, which may hold a secret. */
function siteOf(address) {
  if (!isWebAddress(address)) return undefined;
  const { origin, pathname } = toUrl(address);
  const googleCalendar = /^\/calendar\/ical\/([^/]+)\/public\//.exec(pathname)?.[1];
  return googleCalendar ? `${origin}/calendar/embed?src=${googleCalendar}` : origin;
}

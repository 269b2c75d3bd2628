import { isWebAddress, toUrl } from "../addresses.js";
import { hallFromAddress } from "../menus/index.js";

const CALENDAR_ADDRESS = /\.ics$|\bical\b|[?&](type|format)=ics\b/i;
const ATHLETICS_ADDRESS = /athletics|calendar\.ashx|\/api\/v2\/calendar\/|\/composite\b/i;

// Where Localist, LiveWhale, Sidearm, WordPress, Bedework and PrestoSports keep their calendars.
const USUAL_PATHS = [
  "/calendar/1.ics",
  "/live/ical/events",
  "/calendar.ashx/calendar.ics",
  "/api/v2/Calendar/subscribe?type=ics",
  "/events/?ical=1",
  "/events/index.ics",
  "/composite?print=ical",
];

const calendarAt = (url) => ({ type: ATHLETICS_ADDRESS.test(url) ? "athletics" : "campus", format: "ics", url });

/**
 * The event sources that an address may stand for, likeliest first. `certain` means that the address itself tells the
 * format. Otherwise it is taken for a calendar's web site.
 */
export function guessEventSource(address) {
  const sure = (...candidates) => ({ certain: true, candidates });
  if (!isWebAddress(address)) return { certain: false, candidates: [calendarAt(address)] };

  const { origin, host, pathname, search, searchParams } = toUrl(address);
  if (/^webcal:/i.test(address) || [pathname, search].some((part) => CALENDAR_ADDRESS.test(part)))
    return sure(calendarAt(address));
  if (host === "calendar.google.com" && searchParams.has("src")) {
    return sure(calendarAt(`${origin}/calendar/ical/${encodeURIComponent(searchParams.get("src"))}/public/basic.ics`));
  }
  const [localist, engage] = ["localist", "engage"].map((format) => ({ type: "campus", format, url: address }));
  if (pathname.includes("/api/2/")) return sure(localist);
  if (pathname.includes("/api/discovery/")) return sure(engage);

  const engageCalendar = `${origin}${pathname.replace(/(\/events)?\/?$/, "")}/events.ics`;
  if (/^\/engage(\/events)?\/?$/.test(pathname)) return sure(engage, calendarAt(engageCalendar));
  const calendars = [address, engageCalendar, ...USUAL_PATHS.map((path) => origin + path)].map(calendarAt);
  return { certain: false, candidates: [...calendars, localist, engage] };
}

/** The same for a dining hall. A campus may serve Nutrislice under a name of its own. */
export function guessHall(address) {
  if (!isWebAddress(address)) return { certain: false, candidates: [{ format: "csv", url: address }] };
  const hall = hallFromAddress(address);
  return { certain: Boolean(hall), candidates: [hall ?? { format: "nutrislice", url: toUrl(address).origin }] };
}

import { groupBy } from "../../../domain/groupBy.js";
import { digest } from "./digest.js";
import { readProperties, splitCalendar } from "./ical/components.js";
import { occurrencesOf } from "./ical/occurrences.js";
import { isYes, readSchedule } from "./ical/schedule.js";
import { zoneResolver } from "./ical/zones.js";
import { Page } from "./Page.js";

const TRUMBA_ROW_LIMIT = 200;
const ENGAGE_FOOTER = /(?:^|\n)(?:Hosted by: ?(.*)\n+)?Additional Information can be found at: \S+$/;

export const pageAddress = (url) => url;

export function readPage(text, options) {
  const calendar = splitCalendar(text);
  const page = new Page();
  page.siteUrl = calendar.property("X-ORIGINAL-URL");
  const publisher = calendar.property("PRODID") ?? "";
  page.athletics = /sidearm|prestosports/i.test(publisher);
  const zoneOf = zoneResolver(calendar, options.timeZone, (warning) => page.warnings.push(warning));

  for (const [externalId, events] of groupBy(calendar.events.map(readProperties), idOf)) {
    page.add({ externalId, title: events[0].text("summary") }, () => {
      const components = events.map((event) => ({
        schedule: readSchedule(event, zoneOf),
        details: readDetails(event),
        sequence: Number(event.text("sequence")) || 0,
      }));
      return occurrencesOf(components, options).filter((entry) => !entry.private);
    });
  }
  if (/trumba/i.test(publisher) && calendar.events.length === TRUMBA_ROW_LIMIT) {
    page.completeUntil = page.entries.reduce((latest, entry) => Math.max(latest, entry.start), 0);
    page.warnings.push(`The feed stops at Trumba's limit of ${TRUMBA_ROW_LIMIT} events. Its publisher can raise that.`);
  }
  return page;
}

const idOf = ({ text }) => text("UID") || digest([text("summary"), text("DTSTART"), text("location")]);

function readDetails({ all, text }) {
  const description = text("description") || text("ALT-DESC");
  const footer = ENGAGE_FOOTER.exec(description ?? "");
  const trumbaTypes = all("TRUMBA-CUSTOMFIELD").filter(({ params }) => /type|categor/i.test(params.NAME));
  const labels = [...all("CATEGORIES"), ...all("LIVEWHALE-TAGS"), ...trumbaTypes];
  return {
    title: text("summary"),
    description: footer ? description.slice(0, footer.index) : description,
    location: text("location"),
    organizer: text("HOSTS") || footer?.[1] || all("organizer")[0]?.params.CN,
    link: text("TRUMBA-LINK") || text("url") || (/^https?:/.test(text("UID")) ? text("UID") : undefined),
    labels: labels.length > 0 ? labels.flatMap(({ value }) => value.split(/[,|]/)) : undefined,
    cancelled: /^cancell?ed$/i.test(text("status")) || isYes(text("LIVEWHALE-CANCELED")),
    private: /^(private|confidential)$/i.test(text("class")),
    studentRun: footer ? true : undefined,
  };
}

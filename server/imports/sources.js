import { menuWeek } from "../../domain/meals.js";
import { located } from "./addresses.js";
import { fetchEvents } from "./events/fetchEvents.js";
import { importEvents } from "./events/importEvents.js";

// The menu readers are loaded only when a hall is due, so that a server that is merely serving does without them.
const KINDS = {
  events: {
    key: "eventSources",
    run: importEvents,
    async sample(source, timeZone) {
      const { events, warnings } = await fetchEvents(source, { timeZone });
      return { items: events.filter((event) => event.end > Date.now() && !event.cancelled), warnings };
    },
  },
  menus: {
    key: "diningHalls",
    async run(...call) {
      const { importHall } = await import("./menus/importHall.js");
      return importHall(...call);
    },
    async sample(hall, timeZone) {
      const { fetchMenus } = await import("./menus/index.js");
      return fetchMenus(hall, { dates: menuWeek(Date.now(), timeZone) });
    },
  },
};

/**
 * Calendars and dining halls in one shape. `run(context, {signal})` imports, and resolves to `{counts, warnings}`.
 * `sample()` needs no database, and resolves to what is coming up as `{items, warnings}`.
 */
export const listSources = (settings) =>
  Object.entries(KINDS).flatMap(([kind, { key, run, sample }]) =>
    (settings[key] ?? []).map((entry, index) => ({
      id: `${kind}:${entry.id}`,
      jobName: `import:${kind}:${entry.id}`,
      settingsKey: `${key}[${index}]`,
      kind,
      entry,
      run: (context, options) => run(context, located(entry, settings), options),
      sample: () => sample(located(entry, settings), settings.campus.timeZone),
    })),
  );

import { after, beforeEach } from "node:test";
import { sql } from "../../../server/db/index.js";
import { importEvents } from "../../../server/imports/events/importEvents.js";
import { calendar, startPublisher } from "../../support/feeds.js";
import { startTestServer } from "../../support/server.js";

/** A time in March 2090, so that nothing here is ever past. */
export const on = (day, time = "1800") => `209003${day}T${time}00Z`;

/** A server with three iCalendar sources and a student. Each test of the calling file begins with no events. */
export async function startImportingCampus() {
  const publisher = await startPublisher();
  const [campus, clubs, athletics] = ["campus", "clubs", "athletics"].map((id) => ({
    id,
    name: id,
    type: id === "athletics" ? id : "campus",
    format: "ics",
    url: `${publisher.url}/${id}`,
  }));
  const server = await startTestServer({ settings: { eventSources: [campus, clubs, athletics] } });
  const student = await server.signUp("Ada");
  after(() => Promise.all([server.close(), publisher.close()]));
  beforeEach(() => server.db.run(sql`DELETE FROM events`));

  /** Imports as on a day of March 2090. */
  async function run(source, feed, day = "01") {
    publisher.serve(`/${source.id}`, Array.isArray(feed) ? calendar(feed) : feed);
    const { counts } = await importEvents(server.context, source, { now: Date.parse(`2090-03-${day}T09:00Z`) });
    return `+${counts.added} ~${counts.updated} -${counts.removed}`;
  }

  const listed = async (query = "") => (await server.guest.get(`/events${query}`)).body.items;
  const saved = async () => (await student.get("/saves")).body.items;

  async function save(index = 0) {
    const { id } = (await listed())[index];
    await student.put(`/saves/${id}`);
    return id;
  }

  return { server, campus, clubs, athletics, run, listed, saved, save };
}

import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { accepted, apiClient } from "../../../dev/apiClient.js";
import { campusDate, SECOND } from "../../../domain/time.js";
import { TEST_CAMPUS } from "../../support/campus.js";
import { postgresUrl } from "../../support/database.js";
import { eventually } from "../../support/eventually.js";
import { sell } from "../../support/market.js";
import { publishEvent, report, reportAndDecide } from "../../support/moderation.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
const secondServer = postgresUrl ? await startTestServer({ database: server.database }) : null;
after(async () => {
  await secondServer?.close();
  await server.close();
});
const moderator = await server.signUp("Morgan", { role: "moderator" });

async function threeReports(type, target) {
  for (let count = 0; count < 3; count++) await accepted(report(await server.signUp(), type, target));
}

/** Each makes something that shows `word`, and gives it with the cached paths that show it. */
const SUBJECTS = {
  listing: async (author, word) => [await sell(author, { title: word }), ["/listings", `/listings?q=${word}`]],
  async event(author, word) {
    const event = await publishEvent(author, moderator, { title: word });
    const month = campusDate(event.start, TEST_CAMPUS.timeZone).slice(0, 7);
    return [event, ["/events", `/events?q=${word}`, `/events/months/${month}`]];
  },
  async name(author, word) {
    await Promise.all([sell(author), publishEvent(author, moderator)]);
    return [await accepted(author.patch("/me", { displayName: word })), ["/listings", "/events"]];
  },
  announcement: async (author, word) => [
    await accepted(moderator.post("/moderation/announcements", { title: word, body: "Read this." })),
    ["/announcements"],
  ],
};

const block = ({ reader, author }) => accepted(reader.post("/blocks", { blockedId: author.id }));

test("a page that shows whom its reader has blocked stays out of the browser's cache", async () => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  await sell(author);
  const policy = async () => (await reader.get("/listings")).headers.get("Cache-Control");
  assert.equal(await policy(), "private, no-cache");
  await block({ reader, author });
  assert.equal(await policy(), "no-store");
});

const CHANGES = [
  ["listing", "a block", block],
  ["listing", "a ban", ({ author }) => reportAndDecide(moderator, "ban", "user", author)],
  ["listing", "a hide", ({ thing }) => reportAndDecide(moderator, "hide", "listing", thing)],
  ["listing", "three reports", ({ thing }) => threeReports("listing", thing)],
  ["listing", "an edit", ({ author, thing }) => accepted(author.patch(`/listings/${thing.id}`, { title: "Stool" }))],
  ["event", "a block", block],
  ["event", "a hide", ({ thing }) => accepted(moderator.post(`/moderation/events/${thing.id}/hide`))],
  ["event", "a deleted account", ({ author }) => accepted(author.delete("/me"))],
  ["name", "an edit", ({ author }) => accepted(author.patch("/me", { displayName: "Renamed" }))],
  ["announcement", "its removal", ({ thing }) => accepted(moderator.delete(`/moderation/announcements/${thing.id}`))],
];

const WORDS = [
  "aardvark",
  "bassoon",
  "cardamom",
  "dirigible",
  "eucalyptus",
  "flamingo",
  "gondola",
  "harpoon",
  "iguana",
  "juniper",
];

for (const [index, [subject, cause, change]] of CHANGES.entries()) {
  test(`after ${cause}, the ${subject} is gone at once here, and within a second on another server`, async () => {
    const word = WORDS[index];
    const [author, reader] = [await server.signUp(), await server.signUp()];
    const [thing, paths] = await SUBJECTS[subject](author, word);

    async function pathsShowingIt({ url }) {
      const answers = await Promise.all(paths.map((path) => accepted(apiClient(url, reader.token).get(path))));
      return paths.filter((path, place) => JSON.stringify(answers[place]).includes(word));
    }

    if (secondServer) await eventually(async () => assert.deepEqual(await pathsShowingIt(secondServer), paths));
    assert.deepEqual(await pathsShowingIt(server), paths);

    await change({ author, reader, thing });
    assert.deepEqual(await pathsShowingIt(server), []);

    if (!secondServer) return;
    // Readers keep arriving during that second, and must not keep the old answer alive.
    for (let tenth = 0; tenth < 10; tenth++) await Promise.all([pathsShowingIt(secondServer), sleep(SECOND / 10)]);
    assert.deepEqual(await pathsShowingIt(secondServer), []);
  });
}

import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { sql } from "../../server/db/index.js";
import { assertAccessible, launchBrowser } from "../support/browser.js";
import { submission } from "../support/events.js";
import { at, button, opener } from "../support/eventWeek.js";
import { startTestServer } from "../support/server.js";

const [server, browser] = await Promise.all([startTestServer(), launchBrowser()]);
after(() => Promise.all([browser.close(), server.close()]));
const open = opener(browser, server);

async function openFilledForm(t, student) {
  const page = await open(t, "/app/events", { as: student });
  await button(page, "Submit an event").click();
  await page.getByLabel("Title").fill("Chess in the quad");
  await button(page, "Clubs").click();
  return page;
}

test("Acceptance check 5: Date validation", async (t) => {
  const page = await openFilledForm(t, await server.signUp());
  const writes = [];
  page.on("request", (request) => request.method() === "POST" && writes.push(request.url()));

  await page.getByRole("button", { name: "End date" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Today" }).click();
  await button(page, "Submit for review").click();

  await page.getByRole("alert").getByText("The end must be after the start.").waitFor();
  await assertAccessible(page);
  assert.deepEqual(writes, []);
});

test("1 PM typed on a phone in another zone is 1 PM on campus, and the event then waits for review", async (t) => {
  const student = await server.signUp();
  const page = await openFilledForm(t, student);
  await page.getByRole("button", { name: "Start time" }).click();
  await page.getByRole("radio", { name: "1", exact: true }).click();
  await assertAccessible(page);
  await button(page, "Done · 1:00 PM").click();
  await button(page, "End time, 2:00 PM").waitFor();

  await page.getByLabel("Link (optional)").fill("chess.example.edu/join");
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: "olive" } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add photo").click()]);
  await Promise.all([
    page.waitForResponse("**/media"),
    chooser.setFiles({ name: "board.png", mimeType: "image/png", buffer }),
  ]);
  await button(page, "Submit for review").click();

  await page.getByTestId("submission").getByText("Pending review").waitFor();
  const [event] = (await student.get("/me/submissions")).body.items;
  assert.equal(event.start, at(1, "13:00").toISOString());
  assert.equal(event.linkUrl, "https://chess.example.edu/join");
  assert.match(event.imageUrl, /^\/media\//);
});

test("a rejected event shows its reason and starts a new one, once a withdrawal has made room", async (t) => {
  const student = await server.signUp();
  const times = { start: at(5, "18:00"), end: at(5, "20:00") };
  const { id } = (await student.post("/events", submission({ title: "Rooftop party", ...times }))).body;
  await server.db.run(sql`UPDATE events SET status = 'rejected', reject_reason = 'Not on the roof.' WHERE id = ${id}`);
  await Promise.all([1, 2, 3, 4, 5].map(() => student.post("/events", submission(times))));

  const page = await open(t, "/app/events/mine", { as: student });
  await page.getByText("Not on the roof.").waitFor();
  await assertAccessible(page);
  await button(page, "Edit and resubmit").click();
  await button(page, "Submit for review").click();
  await page.getByText("You already have 5 events waiting").waitFor();
  assert.equal(await page.getByLabel("Title").inputValue(), "Rooftop party");

  await button(page, "Back").click();
  await button(page, "Withdraw").first().click();
  await button(page.getByRole("dialog"), "Withdraw").click();
  await page.getByText("Event withdrawn").waitFor();
  await button(page, "Edit and resubmit").click();
  await page.getByLabel("Title").fill("Lawn party");
  await button(page, "Submit for review").click();
  await page.getByTestId("submission").filter({ hasText: "Lawn party" }).getByText("Pending review").waitFor();
});

test("My submissions is there after a restart with no connection", async (t) => {
  const student = await server.signUp();
  await student.post("/events", submission({ title: "Kite day", start: at(5, "18:00"), end: at(5, "20:00") }));
  const page = await open(t, "/app/events/mine", { as: student });
  await page.waitForFunction(() => Object.values(localStorage).join().includes("Kite day"));
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.reload();
  await page.getByTestId("submission").filter({ hasText: "Kite day" }).getByText("Pending review").waitFor();
});

test("a student's event has no original source, and blocking its submitter takes it off the list", async (t) => {
  const [host, reader] = await Promise.all([server.signUp("Sam"), server.signUp()]);
  const sent = submission({ start: at(1, "18:00"), end: at(1, "20:00"), linkUrl: "https://games.example.edu/night" });
  const { id } = (await host.post("/events", sent)).body;
  await server.db.run(sql`UPDATE events SET status = 'approved' WHERE id = ${id}`);

  const page = await open(t, "/app/events", { as: reader });
  await page.getByText(sent.title).filter({ visible: true }).click();
  await page.getByRole("link", { name: "Link from the organizer games.example.edu" }).waitFor();
  await button(page, "Report").waitFor();
  assert.equal(await page.getByText("View original source").count(), 0);

  await button(page, "Block submitter").click();
  await button(page.getByRole("dialog"), "Block").click();
  await page.getByText("No upcoming events").waitFor();
});

test("an edit made after a lost answer is not dropped in silence", async (t) => {
  const page = await open(t, "/app/events/new", { as: await server.signUp("Ada") });
  const title = page.getByRole("textbox", { name: "Title" });
  await page.route(`${server.url}/events`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await title.fill("Chess nihgt");
  await button(page, "Clubs").click();
  await button(page, "Submit for review").click();
  await page.getByRole("alert").getByText("You’re offline").waitFor();

  await title.fill("Chess night");
  await button(page, "Submit for review").click();
  await page.getByText("Your earlier try did arrive").waitFor();
  await button(page, "Submit for review").click();
  await page.getByTestId("submission").getByText("Chess night").waitFor();
});

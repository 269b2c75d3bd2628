import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { latestCode, otherThan, signInByMail } from "../support/codes.js";
import { eventually } from "../support/eventually.js";
import { startTestServer } from "../support/server.js";
import { askForCode, signInAs, signInThroughScreen } from "../support/signIn.js";

const server = await startTestServer({ settings: { smsGateway: "sms.example.org", blockedWords: ["admin"] } });
const browser = await launchBrowser();
after(() => browser.close().then(server.close));

const GUEST = "You’re browsing as a guest";

async function openProfile(t, account) {
  const page = await openPhone(t, browser, server);
  if (account) await signInAs(page, account);
  await page.goto("/app/profile");
  const press = (name, within = page) => within.getByRole("button", { name }).first().click();
  return {
    page,
    press,
    agree: (name) => press(name, page.getByRole("dialog")),
    fill: (name, text) => page.getByRole("textbox", { name }).fill(text),
    sees: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    stored: () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  };
}

async function newTabShows(page, text) {
  const tab = await page.context().newPage();
  await tab.goto("/app/profile");
  await tab.getByText(text).waitFor();
}

/** Lets the chat socket hear that the session has ended before the answer to this call arrives. */
const answerLate = (page, address) =>
  page.route(address, async (route) => {
    const response = await route.fetch();
    await page.waitForTimeout(1000);
    await route.fulfill({ response });
  });

test("a guest signs up past every slip, lands where they were going, and is signed in for that tab only", async (t) => {
  const { page, press, fill, sees } = await openProfile(t);
  await sees(GUEST);
  await assertAccessible(page);
  await press("My listings");
  await sees("Sign in to see your listings.");
  await fill("Campus email", "sam@example.com");
  await press("Send code");
  await sees("ending in @example.edu");
  await assertAccessible(page);

  const firstCode = await askForCode(page, server, "sam@example.edu");
  await fill("8-digit code", otherThan(firstCode));
  await sees("You have 4 tries left.");
  await assertAccessible(page);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await press(/^Resend code$/);
  await sees("New code sent");
  await fill("8-digit code", server.inbox.to("sam@example.edu")[1].text);

  await fill("Display name", "Admin");
  await press("Create account");
  await sees("isn’t allowed");
  await assertAccessible(page);
  await fill("Display name", "Sam Lee");
  await press("Create account");
  await page.waitForURL("**/my-listings");

  await page.goto("/app/sign-in");
  await sees("sam@example.edu");
  await newTabShows(page, GUEST);
});

test("Keep me signed in carries over to a new tab", async (t) => {
  const student = await server.signUp();
  const { page, press } = await openProfile(t);
  await press("Sign in");
  await page.getByRole("switch", { name: "Keep me signed in" }).click();
  await signInThroughScreen(page, server, student);
  await newTabShows(page, student.email);
});

test("a student renames themselves, confirms a phone, signs out without a trace and signs in by text", async (t) => {
  const student = await server.signUp("Old Name");
  const { page, press, agree, fill, sees, stored } = await openProfile(t, student);
  async function answerText() {
    await fill("Mobile number", "555 555 0142");
    await press("Send code");
    await sees("We sent a code to (555) 555-0142");
    await fill("8-digit code", latestCode(server, "15555550142@sms.example.org"));
  }

  await press("Display name");
  await fill("Display name", "New Name");
  await assertAccessible(page);
  await press(/^Save$/);
  await press("Phone number");
  await sees("Other students never see it.");
  await assertAccessible(page);
  await answerText();
  await sees("Phone number confirmed.");
  await assertAccessible(page);

  await press(/^Sign out$/);
  await agree("Sign out");
  await sees(GUEST);
  assert.doesNotMatch(await stored(), new RegExp(`${student.token}|${student.id}`));
  assert.equal((await student.get("/me")).status, 401);

  await press("Sign in");
  await press("Use my phone number");
  await answerText();
  await sees("New Name");
});

test("signing out everywhere ends the other devices' sessions too", async (t) => {
  const student = await server.signUp();
  const laptop = await signInByMail(server, student.email);
  const { page, press, agree, sees } = await openProfile(t, student);
  await answerLate(page, "**/auth/sessions");
  await press("Sign out everywhere");
  await agree("Sign out");
  await sees("You’re signed out everywhere.");
  await sees(GUEST);
  assert.equal((await laptop.get("/me")).status, 401);
});

test("About and the deletion screen say what is kept, and deletion waits for a confirmation", async (t) => {
  const student = await server.signUp("Leaving", { banned: true });
  const { page, press, agree, sees, stored } = await openProfile(t, student);
  await sees("Your account is suspended");
  await press("About");
  await sees("no official tie to Test University");
  await assertAccessible(page);
  await press("Back");

  await press("Delete account");
  await sees("(a hash) of your email");
  await assertAccessible(page);
  await press("Delete my account");
  await agree("Cancel");
  assert.equal((await student.get("/me")).status, 200);
  await press("Delete my account");
  await agree("Delete");
  await sees("Your account has been deleted.");
  await page.getByRole("tab", { name: "Home", selected: true }).waitFor();
  assert.equal((await student.get("/me")).status, 401);
  assert.doesNotMatch(await stored(), new RegExp(`${student.token}|${student.id}`));
});

test("a page that reloads while the student is in their mail still takes the code", async (t) => {
  const { email } = await server.signUp("Ada");
  const { page, press, fill, stored } = await openProfile(t);
  await press("My listings");
  const code = await askForCode(page, server, email);
  await page.reload();
  await fill("8-digit code", code);
  await page.getByLabel("8-digit code").waitFor({ state: "detached" });
  assert.match(await stored(), /Ada/);
  await eventually(async () => assert.doesNotMatch(await stored(), /requestId/));
});

test("a link cannot put its own words on the sign-in screen, and a mail outage is explained", async (t) => {
  const { page, press, fill, sees } = await openProfile(t);
  t.mock.method(console, "error", () => {});
  await server.inbox.close();
  await page.goto("/app/sign-in?reason=Planted");
  await fill("Campus email", "sam@example.edu");
  await press("Send code");
  await sees("We couldn’t send your code.");
  assert.equal(await page.getByLabel("Campus email").inputValue(), "sam@example.edu");
  assert.equal(await page.getByText("Planted").count(), 0);
});

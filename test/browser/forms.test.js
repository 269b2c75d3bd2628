import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { startTestServer } from "../support/server.js";
import { signInAs, signInThroughScreen } from "../support/signIn.js";

let server;
let browser;
before(async () => ([server, browser] = await Promise.all([startTestServer(), launchBrowser()])));
after(async () => {
  await browser.close();
  await server.close();
});

async function startForm(t) {
  const page = await openPhone(t, browser, server);
  const student = await server.signUp();
  await signInAs(page, student);
  await page.goto("/app/events");
  await page.getByRole("button", { name: "Submit an event" }).last().click();
  const title = page.getByRole("textbox", { name: "Title" });
  await title.fill("Chess night");
  return { page, student, title };
}

test("the browser's Back asks before a filled form is dropped", async (t) => {
  const { page, title } = await startForm(t);
  const formAddress = page.url();
  const goBack = () => page.evaluate(() => history.back());

  await goBack();
  await page.getByRole("dialog", { name: "Discard your changes?" }).waitFor();
  await assertAccessible(page);
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.waitForURL(formAddress);
  assert.equal(await title.inputValue(), "Chess night");

  await goBack();
  await page.getByRole("button", { name: "Discard" }).click();
  await title.waitFor({ state: "detached" });
  await page.waitForURL("/app/events");
});

test("a form keeps its text when the session ends and the student signs in again", async (t) => {
  const { page, student, title } = await startForm(t);
  await student.delete("/auth/session");
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await page.getByText("Your session has ended").waitFor();
  await signInThroughScreen(page, server, student);
  assert.equal(await title.inputValue(), "Chess night");
});

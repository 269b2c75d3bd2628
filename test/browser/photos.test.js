import assert from "node:assert/strict";
import { after, test } from "node:test";
import { assertAccessible, launchBrowser, openPhone } from "../support/browser.js";
import { eventually } from "../support/eventually.js";
import { plainPhoto, sell } from "../support/market.js";
import { reportAndDecide } from "../support/moderation.js";
import { cameraPhoto, cutOffPhoto, flatImage, lookAt } from "../support/photos.js";
import { startTestServer } from "../support/server.js";
import { signInAs } from "../support/signIn.js";

const server = await startTestServer();
const browser = await launchBrowser();
after(() => browser.close().then(server.close));

const asFile = (buffer, mimeType = "image/jpeg") => ({ name: "photo", mimeType, buffer: Buffer.from(buffer) });

async function openForm(t, path, seller) {
  const page = await openPhone(t, browser, server);
  await signInAs(page, seller);
  await page.goto(path);
  const press = (name) => page.getByRole("button", { name }).click();
  async function choose(...files) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press("Add photos")]);
    await chooser.setFiles(files);
  }
  return { page, press, choose };
}

test("a renamed, cut-off or oversized file gets an inline error, and the form keeps its text", async (t) => {
  const { page, choose } = await openForm(t, "/app/sell", await server.signUp());
  const title = page.getByRole("textbox", { name: "Title" });
  const tiles = page.getByRole("button", { name: /Remove photo/ });
  await title.fill("Desk lamp");
  for (const [file, complaint] of [
    [asFile("%PDF-1.7 lecture notes"), "isn’t a photo"],
    [asFile(Buffer.alloc(6 * 2 ** 20)), "over 5 MB"],
    [asFile(await cutOffPhoto()), "damaged"],
  ]) {
    await choose(file);
    await page.getByRole("alert").getByText(complaint).waitFor();
    assert.equal(await tiles.count(), 0);
  }

  await choose(...Array(7).fill(asFile(await plainPhoto())));
  await page.getByText("up to 6 photos").waitFor();
  assert.equal(await tiles.count(), 6);
  assert.equal(await title.inputValue(), "Desk lamp");
});

test("photos are fitted on the device, retried after a failure and saved in the order shown", async (t) => {
  const seller = await server.signUp();
  const { id } = await sell(seller);
  const { page, press, choose } = await openForm(t, `/app/sell/${id}`, seller);
  const busy = { status: 503, json: { error: { code: "busy", message: "Try again in a moment." } } };
  await page.route("**/media", (route) => route.fulfill(busy), { times: 1 });

  // The server would refuse these 27 megapixels as they are.
  await choose(asFile(await cameraPhoto(6000, 4500)));
  await page.getByText("Try again in a moment.").waitFor();
  await choose(asFile(await flatImage(80, 60, "transparent").png().toBuffer(), "image/png"));
  await press("Move photo 3 earlier");
  await page.getByText("A photo didn’t upload.").waitFor();
  await eventually(async () => assert.equal(await page.getByRole("progressbar").count(), 0));
  assert.ok(await page.getByRole("button", { name: /^Save/ }).isDisabled());
  await assertAccessible(page);
  await press("Retry photo 3");
  await press("Remove photo 1");
  await eventually(async () => assert.equal(await page.getByRole("progressbar").count(), 0));

  const [saved] = await Promise.all([
    page.waitForResponse((response) => response.request().method() === "PATCH"),
    press(/^Save/),
  ]);
  const { photoKeys } = await saved.json();
  const looks = await Promise.all(photoKeys.map(async (key) => lookAt((await seller.get(`/media/${key}`)).body)));
  assert.deepEqual(looks, [
    { size: "80x60", corner: "rgb" },
    { size: "1200x1600", corner: "r" },
  ]);
});

test("a seller still sees the photo of their hidden listing, which a guest is refused", async (t) => {
  const [seller, moderator] = [await server.signUp(), await server.signUp("Morgan", { role: "moderator" })];
  const listing = await sell(seller);
  await reportAndDecide(moderator, "hide", "listing", listing);
  assert.equal((await server.guest.get(`/media/${listing.photoKeys[0]}`)).status, 404);

  const { page } = await openForm(t, `/app/marketplace/${listing.id}`, seller);
  await page.waitForFunction(() => document.querySelector('img[src^="blob:"]')?.naturalWidth === 64);
});

import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { after, test } from "node:test";
import sharp from "sharp";
import { sql } from "../../../server/db/index.js";
import { scratchFolder } from "../../support/command.js";
import { submission } from "../../support/events.js";
import { eventually } from "../../support/eventually.js";
import { listingBody, plainPhoto, sell, uploadPhoto } from "../../support/market.js";
import { cameraPhoto, cutOffPhoto, flatImage, lookAt } from "../../support/photos.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.close);
const [owner, other] = [await server.signUp(), await server.signUp()];
const moderator = await server.signUp("Mod", { role: "moderator" });

process.env.TMPDIR = scratchFolder();
const waitingUploads = () => readdirSync(process.env.TMPDIR);

async function roundTrip(bytes, query = "") {
  const { status, body } = await owner.upload(bytes);
  assert.equal(status, 201, body.error?.message);
  return (await owner.get(`/media/${body.key}${query}`)).body;
}

const statusesOf = (key, headers) =>
  Promise.all(
    [server.guest, other, owner, moderator].map(async (who) => (await who.get(`/media/${key}`, headers)).status),
  );

test("a camera photo comes back upright, fitted to 1600 px and without its GPS data", async () => {
  const original = await cameraPhoto(4000, 3000);
  assert.ok((await sharp(original).metadata()).exif.includes("Telltale"));
  for (const [query, size] of Object.entries({ "": "1200x1600", "?size=thumb": "420x560" })) {
    const photo = await roundTrip(original, query);
    assert.deepEqual(await lookAt(photo), { size, corner: "r" });
    const { format, exif, xmp, iptc } = await sharp(photo).metadata();
    assert.deepEqual([format, exif, xmp, iptc], ["jpeg", undefined, undefined, undefined]);
  }
});

test("pictures as people save them keep their colors, and small ones their size", async () => {
  const red = () => flatImage(80, 60, "red");
  const saved = {
    "transparent PNG": [flatImage(80, 60, "transparent").png(), "rgb"],
    "16-bit PNG": [red().toColourspace("rgb16").png(), "r"],
    "gray JPEG": [flatImage(80, 60, "white").toColourspace("b-w").jpeg(), "rgb"],
    "CMYK JPEG": [red().removeAlpha().toColourspace("cmyk").jpeg(), "r"],
    "progressive JPEG": [red().jpeg({ progressive: true }), "r"],
    WebP: [red().webp(), "r"],
    GIF: [red().gif(), "r"],
    AVIF: [red().avif(), "r"],
  };
  for (const [kind, [image, corner]] of Object.entries(saved)) {
    assert.deepEqual(await lookAt(await roundTrip(await image.toBuffer())), { size: "80x60", corner }, kind);
  }
});

test("a renamed, cut-off or oversized file is refused with its reason", async () => {
  const photo = await plainPhoto();
  const paddedTo = (length) => Buffer.concat([photo], length);
  const refused = [
    ["%PDF-1.7 lecture notes", 400, /isn’t a photo/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /isn’t a photo/],
    ["", 400, /isn’t a photo/],
    ["\0\0\0\x18ftypheic\0\0\0\0", 400, /HEIC/],
    [await cutOffPhoto("jpeg"), 400, /damaged/],
    [await cutOffPhoto("png"), 400, /damaged/],
    [await cutOffPhoto("webp"), 400, /damaged/],
    [await flatImage(5001, 5000).jpeg().toBuffer(), 400, /25 megapixels/],
    [paddedTo(5 * 2 ** 20 + 1), 413, /5 MB/],
    [paddedTo(12 * 2 ** 20), 413, /5 MB/],
  ];
  for (const [bytes, expected, reason] of refused) {
    const { status, body } = await owner.upload(bytes);
    assert.equal(status, expected, String(reason));
    assert.match(body.error.fields.file, reason);
  }
  assert.equal((await owner.upload(paddedTo(5 * 2 ** 20))).status, 201);
});

test("a request that is not one file in the field `file` is refused", async () => {
  const formOf = (...names) => {
    const form = new FormData();
    for (const name of names) form.append(name, new Blob(["x"]), "a.jpg");
    return form;
  };
  const answers = [
    await owner.post("/media", { file: "x" }),
    await owner.post("/media", formOf("photo")),
    await owner.post("/media", formOf("file", "file")),
    await owner.call("POST", "/media", "no parts", { "Content-Type": "multipart/form-data" }),
    await owner.call("POST", "/media", "no parts", { "Content-Type": "multipart/form-data; boundary=b" }),
  ];
  for (const { body } of answers) assert.match(body.error.fields.file, /Send one photo/);
});

test("forty uploads at once all arrive, and neither they nor an abandoned one leave a file behind", async () => {
  const headers = { Authorization: `Bearer ${owner.token}`, "Content-Type": "multipart/form-data; boundary=b" };
  const abandoned = request(`${server.url}/media`, { method: "POST", headers }).on("error", () => {});
  abandoned.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf a photo');

  const keys = await Promise.all(Array.from({ length: 40 }, () => uploadPhoto(owner)));
  assert.equal(new Set(keys.filter(Boolean)).size, 40);
  await eventually(() => assert.equal(waitingUploads().length, 1));
  abandoned.destroy();
  await eventually(() => assert.deepEqual(waitingUploads(), []));
});

test("a photo follows its listing or event, and a cached copy goes as soon as that is hidden", async () => {
  const key = await uploadPhoto(owner);
  assert.deepEqual(await statusesOf(key), [404, 404, 200, 404]);
  assert.equal((await owner.get(`/media/${key}`)).headers.get("Cache-Control"), "no-store");

  const listing = await sell(owner, { photoKeys: [key] });
  const { headers } = await other.get(`/media/${key}`);
  const cached = { "If-None-Match": headers.get("ETag") };
  assert.equal(headers.get("Cache-Control"), "private, no-cache");
  assert.deepEqual(await statusesOf(key, cached), [304, 304, 304, 304]);

  await server.db.run(sql`UPDATE listings SET hidden_by_moderator = true WHERE id = ${listing.id}`);
  assert.deepEqual(await statusesOf(key, cached), [404, 404, 304, 304]);
  await owner.delete(`/listings/${listing.id}`);
  assert.deepEqual(await statusesOf(key), [404, 404, 404, 404]);

  const photoKey = await uploadPhoto(owner);
  await owner.post("/events", submission({ photoKey }));
  assert.deepEqual(await statusesOf(photoKey), [404, 404, 200, 200]);
});

test("a photo has one owner and one use, and a refused edit drops none", async () => {
  const body = await listingBody(owner);
  assert.ok((await other.post("/listings", body)).body.error.fields.photoKeys);
  const answers = await Promise.all([
    owner.post("/listings", body),
    owner.post("/listings", body),
    owner.post("/events", submission({ photoKey: body.photoKeys[0] })),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 400, 400]);

  const listing = await sell(owner);
  assert.equal((await owner.patch(`/listings/${listing.id}`, { photoKeys: body.photoKeys })).status, 400);
  assert.deepEqual(await statusesOf(listing.photoKeys[0]), [200, 200, 200, 200]);
});

test("a photo that is never used goes after 24 hours", async () => {
  const [used] = (await sell(other)).photoKeys;
  const [old, recent] = [await uploadPhoto(other), await uploadPhoto(other)];
  await server.db.run(sql`UPDATE media SET created_at = now() - interval '25 hours' WHERE key IN (${used}, ${old})`);
  await server.db.run(sql`UPDATE media SET created_at = now() - interval '23 hours' WHERE key = ${recent}`);
  await server.runJob("clean:photos");
  const kept = await server.db.rows(sql`SELECT key FROM media WHERE owner_id = ${other.id} ORDER BY created_at`);
  assert.deepEqual(kept, [{ key: used }, { key: recent }]);
});

// What a call needs in its path or body. Things belong to the scene's `student`, whoever the `caller` is.
import { randomUUID } from "node:crypto";
import { accepted } from "../../../dev/apiClient.js";
import { sql } from "../../../server/db/index.js";
import { latestCode, receiveCode } from "../../support/codes.js";
import { addEvent } from "../../support/events.js";
import { listingBody, plainPhoto, sell, uploadPhoto } from "../../support/market.js";
import { report, reportAndDecide, submitEvent } from "../../support/moderation.js";

const idOf = async (thing) => (await thing).id;
const accountOf = ({ caller, student }) => (caller.token ? caller : student);

export const importedEvent = ({ server }) => addEvent(server.db, { title: "Concert" });
export const pendingEvent = ({ student }) => idOf(submitEvent(student));
export const listing = ({ student }) => idOf(sell(student));
export const unusedPhoto = ({ student }) => uploadPhoto(student);
export const savedSearch = ({ student }) => idOf(accepted(student.post("/saved-searches", { q: "lamp" })));
export const stranger = ({ server }) => idOf(server.signUp());
export const seller = async ({ student }) => (await sell(student)).sellerId;

export const thread = async ({ server, student }) =>
  idOf(accepted(student.post("/threads", { listingId: await idOf(sell(await server.signUp())) })));

export const openReport = async ({ server, student }) =>
  idOf(accepted(report(student, "listing", await sell(await server.signUp()))));

export const decision = ({ moderator, student }) => idOf(reportAndDecide(moderator, "dismiss", "user", student));

export const announcementBody = () => ({ title: "Snow day", body: "Classes are off." });
export const announcement = ({ moderator }) =>
  idOf(accepted(moderator.post("/moderation/announcements", announcementBody())));

export const linkBody = () => ({ label: "Library", kind: "link", value: "https://library.example.edu" });
export const link = ({ moderator }) => idOf(accepted(moderator.post("/moderation/links", linkBody())));

export const source = async ({ moderator }) => (await accepted(moderator.get("/moderation/sources"))).items[0].id;

export const calendarToken = async ({ student }) =>
  (await accepted(student.post("/me/calendar-feed"))).url.split("/").at(-2);

export const unsubscribeKey = ({ server, student }) =>
  idOf(server.db.row(sql`SELECT unsubscribe_key AS id FROM users WHERE id = ${student.id}`));

export const newListing = (scene) => listingBody(accountOf(scene));

export async function photoUpload() {
  const form = new FormData();
  form.set("file", new Blob([await plainPhoto()]), "photo.jpg");
  return form;
}

export const newAddress = () => ({ email: `${randomUUID()}@example.edu` });

export const mailedCode = async ({ server }) => ({
  ...(await receiveCode(server, newAddress().email)),
  displayName: "Newcomer",
});

let phoneCount = 0;
export const newPhone = () => ({ phone: String(5555550100 + phoneCount++) });

export async function textedCode(scene) {
  const { phone } = newPhone();
  const { requestId } = await accepted(accountOf(scene).post("/me/phone/code", { phone }));
  return { requestId, code: latestCode(scene.server, `1${phone}@sms.example.org`) };
}

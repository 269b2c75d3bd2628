// A campus on which every feature has been used, so that every table has rows.
import { accepted } from "../../dev/apiClient.js";
import { connectToChat } from "../../dev/chatClient.js";
import { addModerator } from "../../server/account/moderators.js";
import { latestCode, receiveCode, signInByMail } from "./codes.js";
import { calendar, vevent } from "./feeds.js";
import { sell, uploadPhoto } from "./market.js";
import { publishEvent, report, reportAndDecide, submitEvent, undo } from "./moderation.js";

const AWKWARD = `"quoted" \\N \\x00 {a,b} NULL\ttab\nline \u2028 é 🔔 '; --`;

/** The settings that `tryEveryFeature` needs, with feeds from a `startPublisher()`. */
export function livedInSettings(publisher) {
  const events = calendar([vevent("concert", "Spring Concert", "20900306T230000Z")]);
  const eventsUrl = publisher.serve("/events.ics", (response) => response.writeHead(200, { ETag: '"1"' }).end(events));
  const menu =
    'Meal,Name,Calories,Protein,Allergens,Diets\nLunch,Sesame Tofu,190,17.3,"Soy, sesame",Vegan\nLunch,Soup,,,,';
  const hours = [{ open: "11:00", close: "01:00" }];
  return {
    smsGateway: "sms.example.org",
    links: [{ label: "Public safety", kind: "emergency", value: "(555) 555-0100" }],
    eventSources: [{ id: "calendar", name: "Calendar", format: "ics", url: eventsUrl }],
    diningHalls: [{ id: "commons", name: "Commons", format: "csv", url: publisher.serve("/menu.csv", menu), hours }],
  };
}

async function say(server, account, thread, text) {
  const chat = await connectToChat(server.url, account.token);
  await chat.say(thread.id, text);
  await chat.close();
}

async function tryAccount(server, student) {
  const { requestId } = await accepted(student.post("/me/phone/code", { phone: "5555559977" }));
  await accepted(student.put("/me/phone", { requestId, code: latestCode(server, "15555559977@sms.example.org") }));
  await accepted(student.post("/me/phone/code", { phone: "5555559978" }));
  await accepted(server.guest.post("/auth/code", { phone: "5555559977" }));
  await receiveCode(server, student.email);
}

async function tryEvents({ student, neighbor, moderator }) {
  const [concert] = (await accepted(student.get("/events"))).items;
  const details = {
    location: "Quillon Hall",
    description: `Quillon ${AWKWARD}`,
    linkUrl: "https://quillon.example.org",
  };
  const photoKey = await uploadPhoto(student);
  const party = await publishEvent(student, moderator, { title: "Quillon party", photoKey, ...details });
  const rejected = await submitEvent(student, { title: "Quillon raffle" });
  await accepted(moderator.post(`/moderation/events/${rejected.id}/reject`, { reason: "No raffles, Quillon." }));
  await submitEvent(student, { title: "Quillon picnic", clientId: "quillon-picnic" });
  await accepted(student.put(`/saves/${concert.id}`));
  await accepted(neighbor.put(`/saves/${party.id}`));
  await accepted(student.post("/me/calendar-feed"));
  await reportAndDecide(moderator, "dismiss", "event", party);
}

async function tryMarketplace(server, { student, neighbor, moderator }) {
  const lamp = await sell(student, { title: "Quillon lamp", description: AWKWARD, pickupPlace: "Quillon Hall" });
  await accepted(student.delete(`/listings/${(await sell(student, { title: "Quillon rug" })).id}`));
  await uploadPhoto(student);
  await accepted(student.post("/saved-searches", { q: "quillon", categories: ["furniture"] }));

  const selling = await accepted(neighbor.post("/threads", { listingId: lamp.id }));
  const buying = await accepted(student.post("/threads", { listingId: (await sell(neighbor)).id }));
  for (const thread of [selling, buying]) {
    await say(server, neighbor, thread, "Can we meet at noon?");
    await say(server, student, thread, `Quillon says ${AWKWARD}`);
  }
  await accepted(report(student, "user", neighbor, { threadId: buying.id, note: "Quillon here" }));
  await accepted(report(neighbor, "user", student, { threadId: selling.id }));
  await accepted(undo(moderator, await reportAndDecide(moderator, "hide", "listing", lamp)));
  await accepted(student.post("/blocks", { blockedId: moderator.id }));
  await accepted(moderator.post("/blocks", { blockedId: student.id }));
}

async function tryModeration(server, { student, neighbor }) {
  await addModerator(server.db, "next-year@example.edu");
  await addModerator(server.db, student.email);
  await accepted(student.post("/moderation/announcements", { title: "Snow day", body: AWKWARD }));
  await publishEvent(neighbor, student);
  const scammer = await server.signUp();
  await accepted(undo(student, await reportAndDecide(student, "dismiss", "user", scammer)));
  await reportAndDecide(student, "ban", "user", scammer);
  await accepted(scammer.delete("/me"));
}

/** Resolves to `{ student, neighbor, moderator }`. The student does everything, and has "uillon" in all their text. */
export async function tryEveryFeature(server) {
  for (const job of ["import:settings", "import:events:calendar", "import:menus:commons"]) await server.runJob(job);
  const people = {
    student: await signInByMail(server, "quillon@example.edu", "Quillon Reyes"),
    neighbor: await server.signUp("Nia Neighbor"),
    moderator: await server.signUp("Max Moderator", { role: "moderator" }),
  };
  await tryAccount(server, people.student);
  await tryEvents(people);
  await tryMarketplace(server, people);
  await tryModeration(server, people);
  return people;
}

import { addDays, campusDate, campusInstant } from "../../domain/time.js";
import { accepted } from "../apiClient.js";

const ANNOUNCEMENTS = [
  {
    title: "Welcome to Belltower",
    body: "Belltower is made and run by students. Hosting something? Send it in from the Events tab, and a moderator will review it.",
  },
  {
    title: "Library open late this week",
    body: "The main library stays open until 2 AM through Sunday. Bring your student card after 10 PM; the night shuttle leaves from the front steps every 20 minutes.",
  },
];

const APPROVED_EVENT = {
  title: "Dumpling night in Alder Hall",
  description: "We fold, you eat. Pork, cabbage and tofu fillings, all free. No experience needed.",
  category: "free_food",
  location: "Alder Hall kitchen",
};

const PENDING_EVENT = {
  title: "Bike repair afternoon",
  description: "Bring a flat tire or a squeaky brake and we will fix it together. Tools and patches provided.",
  category: "clubs",
  location: "Racks behind the Student Union",
};

export async function seedModeration({ student, seller, moderator }, listings) {
  const { timeZone } = (await student.get("/campus")).body;
  const inDays = (days, clock) => campusInstant(addDays(campusDate(Date.now(), timeZone), days), clock, timeZone);

  for (const announcement of ANNOUNCEMENTS) await accepted(moderator.post("/moderation/announcements", announcement));

  const approved = await accepted(
    seller.post("/events", {
      ...APPROVED_EVENT,
      start: inDays(1, "18:30"),
      end: inDays(1, "20:30"),
    }),
  );
  await accepted(moderator.post(`/moderation/events/${approved.id}/approve`));
  await accepted(student.post("/events", { ...PENDING_EVENT, start: inDays(4, "14:00"), end: inDays(4, "17:00") }));

  await accepted(
    student.post("/reports", {
      targetType: "listing",
      targetId: listings.find(({ category, sellerId }) => category === "tickets" && sellerId !== student.id).id,
      reason: "scam",
      note: "Asked me to pay up front and would not meet on campus.",
    }),
  );
}

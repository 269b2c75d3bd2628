// Each move asks the real API for something, checks that it is allowed exactly when the model says so, and records
// it in the model. It resolves to whether it was allowed. `pick(list)` chooses at random, and ends a move that has
// nothing to choose from.
import assert from "node:assert/strict";
import { accepted } from "../../../dev/apiClient.js";
import { connectToChat } from "../../../dev/chatClient.js";
import { signInByMail } from "../../support/codes.js";
import { inHours } from "../../support/events.js";
import { sell, uploadPhoto } from "../../support/market.js";
import { report, submitEvent, undo } from "../../support/moderation.js";

// An event that ran over midnight could belong to two months.
const NEXT_WEEK = inHours(7 * 24).slice(0, 10);
const MIDDAY = { start: `${NEXT_WEEK}T16:00:00Z`, end: `${NEXT_WEEK}T17:00:00Z` };

export const toModelAccount = (account) => ({
  ...account,
  type: "user",
  address: account.email,
  isModerator: account.role === "moderator",
  deleted: false,
  version: account.id,
  blocked: new Set(),
  saved: new Set(),
});

async function expecting(allowed, call, record) {
  const { status, body } = await call;
  assert.ok(allowed ? status < 300 : status >= 400 && status < 500, `Answered ${status} ${body.error?.code ?? ""}`);
  if (allowed) record(body);
  return allowed;
}

const postsOf = (model, type) => model.posts.filter((post) => post.type === type && !post.author.deleted);

async function addPost({ model, students, pick }, type, status, create) {
  const author = pick(students.filter((student) => !model.isBanned(student)));
  if (postsOf(model, type).filter(model.exists).length >= 3) return false;
  const photoKey = await uploadPhoto(author);
  const { id, start } = await create(author, photoKey);
  model.posts.push({ id, start, type, status, author, photoKey, address: author.address, version: 0 });
  return true;
}

function changeListing({ model, pick }, changesFor) {
  const listing = pick(postsOf(model, "listing"));
  const { version, status } = { ...listing, ...changesFor(listing) };
  return expecting(
    model.exists(listing) && !model.isHidden(listing) && !model.isBanned(listing.author),
    listing.author.patch(`/listings/${listing.id}`, { status, priceCents: 1500 + version }),
    () => Object.assign(listing, { version, status }),
  );
}

function fileReport(model, reporter, target) {
  const { address, version } = target;
  const earlier = model.reports.find(
    (made) => made.reporter === reporter && made.target === target && made.version === version,
  );
  const seen = target.type === "user" || model.mayOpen(reporter, target);
  return expecting(
    seen && address !== reporter.address && !model.isBanned(reporter) && !earlier?.closedBy,
    report(reporter, target.type, target),
    ({ id }) => earlier ?? model.reports.push({ id, reporter, target, address, version }),
  );
}

function settle({ model, moderator, pick }, action) {
  const { id, target, address } = pick(model.openReports);
  return expecting(
    { dismiss: true, hide: target.type !== "user", ban: address !== null }[action],
    moderator.post(`/moderation/reports/${id}/${action}`),
    (entry) => model.decide(action, target, address, entry.id),
  );
}

function decideOnEvent({ model, moderator, pick }, action) {
  const event = pick(postsOf(model, "event"));
  return expecting(
    model.exists(event) && !model.isHiddenByModerator(event) && (action === "hide" || event.status === "pending"),
    moderator.post(`/moderation/events/${event.id}/${action}`, { reason: "No." }),
    (entry) => model.decide(action, event, event.address, entry.id),
  );
}

export const MOVES = {
  sell: (world) => addPost(world, "listing", "active", (author, key) => sell(author, { photoKeys: [key] })),
  submit: (world) =>
    addPost(world, "event", "pending", (author, photoKey) => submitEvent(author, { photoKey, ...MIDDAY })),
  edit: (world) => changeListing(world, ({ version }) => ({ version: version + 1 })),
  toggleSold: (world) => changeListing(world, ({ status }) => ({ status: status === "sold" ? "active" : "sold" })),
  approve: (world) => decideOnEvent(world, "approve"),
  reject: (world) => decideOnEvent(world, "reject"),
  hideEvent: (world) => decideOnEvent(world, "hide"),
  dismiss: (world) => settle(world, "dismiss"),
  hide: (world) => settle(world, "hide"),
  ban: (world) => settle(world, "ban"),
  report: ({ model, students, pick }) => fileReport(model, pick(students), pick([...model.posts, ...students])),

  async pileOn({ model, students, pick }) {
    const post = pick(model.posts.filter((candidate) => model.isListedFor(null, candidate)));
    const bystander = pick(students);
    for (const student of students) if (student !== bystander) await fileReport(model, student, post);
    return model.isAutoHidden(post);
  },

  undo({ model, moderator, pick }) {
    const decision = pick(model.decisions);
    return expecting(!decision.undone, undo(moderator, decision), () => model.undo(decision));
  },

  deletePost({ model, pick }) {
    const post = pick(model.posts.filter(model.exists));
    return expecting(
      !model.isBanned(post.author) && (post.type === "listing" || post.status === "pending"),
      post.author.delete(`/${post.type}s/${post.id}`),
      () => (post.status = "deleted"),
    );
  },

  save({ model, students, pick }) {
    const [student, event] = [pick(students), pick(postsOf(model, "event"))];
    const allowed = model.mayOpen(student, event) && !model.isBanned(student);
    return expecting(allowed, student.put(`/saves/${event.id}`), () => student.saved.add(event));
  },

  block({ model, students, pick }) {
    const [student, other] = [pick(students), pick(students)];
    const allowed = student !== other && !model.isBanned(student);
    return expecting(allowed, student.post("/blocks", { blockedId: other.id }), () => student.blocked.add(other));
  },

  unblock({ model, students, pick }) {
    const student = pick(students.filter(({ blocked }) => blocked.size > 0));
    const other = pick([...student.blocked]);
    return expecting(!model.isBanned(student), student.delete(`/blocks/${other.id}`), () =>
      student.blocked.delete(other),
    );
  },

  ask({ model, students, pick }) {
    const [buyer, listing] = [pick(students), pick(postsOf(model, "listing"))];
    const people = [buyer, listing.author];
    const standing = model.threads.find((thread) => thread.listing === listing && thread.people[0] === buyer);
    const mayTalk = buyer !== listing.author && !model.isBanned(buyer) && !model.eitherBlocks(...people);
    return expecting(
      mayTalk && model.isListedFor(buyer, listing) && (listing.status === "active" || Boolean(standing)),
      buyer.post("/threads", { listingId: listing.id }),
      ({ id }) => standing ?? model.threads.push({ id, listing, people, senders: [] }),
    );
  },

  async say({ model, server, pick }) {
    const thread = pick(model.threads);
    const sender = pick(thread.people.filter(({ deleted }) => !deleted));
    const chat = await connectToChat(server.url, sender.token);
    const answer = await chat.say(thread.id, "Hello").finally(chat.close);
    const allowed = model.maySend(sender, thread);
    assert.equal(answer.type, allowed ? "message:new" : "message:error");
    if (allowed) thread.senders.push(sender);
    return allowed;
  },

  async leave({ model, students, departed, pick }) {
    if (students.length <= 4) return false;
    const [student] = students.splice(students.indexOf(pick(students)), 1);
    await accepted(student.delete("/me"));
    model.deleteAccount(student);
    departed.add(student.address);
    return true;
  },

  async rejoin({ model, server, students, departed, pick }) {
    const address = pick([...departed]);
    departed.delete(address);
    students.push(toModelAccount(await signInByMail(server, address)));
    model.rejoin(students.at(-1));
    return true;
  },
};

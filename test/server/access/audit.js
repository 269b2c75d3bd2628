// Compares all that one viewer is shown with what the model says they may see.
import assert from "node:assert/strict";
import { accepted } from "../../../dev/apiClient.js";
import { campusDate } from "../../../domain/time.js";
import { eventPreviews } from "../../../server/events/previews.js";
import { marketPreviews } from "../../../server/market/previews.js";
import { TEST_CAMPUS } from "../../support/campus.js";

const idsOf = (things) => things.map(({ id }) => id).sort();
const ofType = (type, posts) => posts.filter((post) => post.type === type);
const monthOf = (event) => campusDate(event.start, TEST_CAMPUS.timeZone).slice(0, 7);

async function assertLists(client, path, expected) {
  const { items } = await accepted(client.get(path));
  assert.deepEqual({ [path]: idsOf(items) }, { [path]: idsOf(expected) });
  return items;
}

async function assertOpens(client, path, visible) {
  const { status, body } = await client.get(path);
  assert.equal(status, visible ? 200 : 404, `${path} answered ${status}`);
  return body;
}

function auditLists(model, viewer, client) {
  const listed = model.posts.filter((post) => model.isListedFor(viewer, post));
  const [events, listings] = [ofType("event", listed), ofType("listing", listed)];
  const lists = {
    "/events": events,
    "/events?q=board": events,
    "/listings": listings,
    "/listings?q=lamp&sort=price_asc": listings,
  };
  for (const month of ofType("event", model.posts).map(monthOf)) {
    lists[`/events/months/${month}`] = events.filter((event) => monthOf(event) === month);
  }
  for (const { author } of ofType("listing", model.posts)) {
    lists[`/listings?sellerId=${author.id}`] = listings.filter((listing) => listing.author === author);
  }
  if (viewer) {
    const own = model.posts.filter((post) => post.author === viewer && model.exists(post));
    lists["/me/listings"] = ofType("listing", own);
    lists["/me/submissions"] = ofType("event", own);
    lists["/saves"] = [...viewer.saved].filter((event) => model.mayOpen(viewer, event));
  }
  if (viewer?.isModerator) {
    lists["/moderation/reports?limit=200"] = model.openReports;
    lists["/moderation/events"] = model.posts.filter(
      (post) => post.status === "pending" && model.exists(post) && !model.isHiddenByModerator(post),
    );
  }
  return Object.entries(lists).map(([path, expected]) => assertLists(client, path, expected));
}

async function auditPost(model, viewer, client, post) {
  const visible = model.mayOpen(viewer, post);
  const shown = await assertOpens(client, `/${post.type}s/${post.id}`, visible);
  if (visible) assert.equal(shown.status, model.statusOf(post));
  await assertOpens(client, `/media/${post.photoKey}?size=thumb`, visible);
}

async function auditThreads(model, viewer) {
  const readable = model.threads.filter((thread) => model.mayRead(viewer, thread));
  const shown = await assertLists(viewer, "/threads", readable);
  for (const thread of model.threads) {
    const messages = await assertOpens(viewer, `/threads/${thread.id}/messages`, readable.includes(thread));
    if (!readable.includes(thread)) continue;
    const { listing } = shown.find(({ id }) => id === thread.id);
    assert.equal(listing !== null, model.mayOpen(viewer, thread.listing), "The listing on a thread");
    assert.deepEqual(
      messages.items.map(({ senderId }) => senderId),
      thread.senders.filter(({ deleted }) => !deleted).map(({ id }) => id),
    );
  }
}

// The pages that carry previews need the built web app, so this asks what fills them.
async function auditPreviews(model, { context }) {
  const previews = [...eventPreviews(context), ...marketPreviews(context)];
  const describes = async (path, id) => Boolean(await previews.find((preview) => preview.path === path).describe(id));
  const listed = model.posts.filter((post) => model.isListedFor(null, post));

  for (const post of model.posts) {
    const path = post.type === "event" ? "/events/:id" : "/marketplace/:id";
    assert.equal(await describes(path, post.id), listed.includes(post), `The preview of ${path}`);
    const sells = listed.some(({ author, status }) => author === post.author && status === "active");
    assert.equal(await describes("/sellers/:id", post.author.id), sells, "A seller's preview");
  }
}

async function auditAccount(model, viewer) {
  assert.equal((await accepted(viewer.get("/me"))).banned, model.isBanned(viewer), "The ban");
  await auditThreads(model, viewer);
}

/** `viewer` is null for a guest. */
export function audit({ model, server }, viewer) {
  const client = viewer ?? server.guest;
  return Promise.all([
    ...auditLists(model, viewer, client),
    ...model.posts.map((post) => auditPost(model, viewer, client, post)),
    viewer ? auditAccount(model, viewer) : auditPreviews(model, server),
  ]);
}

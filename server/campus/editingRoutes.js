import * as z from "zod";
import { announcementSchema, campusLinkSchema } from "../../domain/schemas/campus.js";
import { id } from "../../domain/schemas/fields.js";
import { wholeList } from "../http/paging.js";
import { orNotFound } from "../http/refusals.js";
import {
  deleteAnnouncement,
  deleteLink,
  insertAnnouncement,
  insertLink,
  listLinks,
  reorderLinks,
  updateAnnouncement,
  updateLink,
} from "./queries.js";

const EDITABLE = [
  {
    path: "/moderation/announcements",
    noun: "announcement",
    schema: announcementSchema,
    insert: insertAnnouncement,
    update: updateAnnouncement,
    remove: deleteAnnouncement,
  },
  {
    path: "/moderation/links",
    noun: "contact or link",
    schema: campusLinkSchema,
    insert: insertLink,
    update: updateLink,
    remove: deleteLink,
  },
];

const routesToEdit = (db, { path, noun, schema, insert, update, remove }) => [
  {
    method: "POST",
    path,
    summary: `Add one ${noun}`,
    access: "moderator",
    body: schema,
    status: 201,
    handle: ({ body }) => insert(db, body),
  },
  {
    method: "PUT",
    path: `${path}/:id`,
    summary: `Replace one ${noun}`,
    access: "moderator",
    params: z.object({ id }),
    body: schema,
    handle: ({ params, body }) => update(db, params.id, body).then(orNotFound(noun)),
  },
  {
    method: "DELETE",
    path: `${path}/:id`,
    summary: `Remove one ${noun}`,
    access: "moderator",
    params: z.object({ id }),
    async handle({ params }) {
      await remove(db, params.id);
    },
  },
];

export const editingRoutes = (db) => [
  {
    method: "PUT",
    path: "/moderation/links/order",
    summary: "Put the contacts and links in a new order",
    access: "moderator",
    body: z.object({ ids: z.array(id, { error: "ids must list the links in their new order." }) }),
    async handle({ body }) {
      await reorderLinks(db, body.ids);
      return wholeList(await listLinks(db));
    },
  },
  ...EDITABLE.flatMap((editable) => routesToEdit(db, editable)),
];

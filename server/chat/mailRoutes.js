import * as z from "zod";
import { id } from "../../domain/schemas/fields.js";
import { findMailSetting, findSubscriber, updateMailSetting } from "./queries/mail.js";
import { sendUnsubscribePage } from "./unsubscribePage.js";

const setting = { path: "/me/message-mail", access: "account" };
const link = { path: "/unsubscribe/:key", access: "open", params: z.object({ key: id }), produces: "text/html" };

export const mailRoutes = ({ db }) => [
  {
    ...setting,
    method: "GET",
    summary: "Whether you get mail about unread messages",
    handle: ({ viewer }) => findMailSetting(db, viewer.id),
  },
  {
    ...setting,
    method: "PUT",
    summary: "Turns mail about unread messages on or off",
    body: z.object({ enabled: z.boolean("enabled is true or false.") }),
    handle: ({ viewer, body }) => updateMailSetting(db, viewer.id, body.enabled),
  },
  {
    ...link,
    method: "GET",
    summary: "The page behind a mail's unsubscribe link. It changes nothing, since mail scanners open links",
    async handle({ params, response }) {
      const subscriber = await findSubscriber(db, params.key);
      sendUnsubscribePage(response, subscriber);
    },
  },
  {
    ...link,
    method: "POST",
    summary: "Stops mail about unread messages, from that page or a mail program's one-click button",
    async handle({ params, response }) {
      const subscriber = await findSubscriber(db, params.key);
      sendUnsubscribePage(response, subscriber && (await updateMailSetting(db, subscriber.id, false)));
    },
  },
];

import { UNREAD_MAIL_MINUTES } from "../../../domain/chat.js";
import { sql } from "../../db/index.js";
import { blockBetween } from "./threads.js";

export const findMailSetting = (db, userId) =>
  db.row(sql`SELECT message_mail AS enabled FROM users WHERE id = ${userId}`);

export const updateMailSetting = (db, userId, enabled) =>
  db.row(sql`UPDATE users SET message_mail = ${enabled} WHERE id = ${userId} RETURNING message_mail AS enabled`);

export const findSubscriber = (db, key) =>
  db.row(sql`SELECT id, message_mail AS enabled FROM users WHERE unsubscribe_key = ${key}`);

/**
 * Finds who has left a message unread for too long, and settles all that they have not read, so that
 * one mail covers it. Resolves to those of them who should get that mail.
 */
export const claimUnreadBatches = (db) =>
  db.rows(sql`
    WITH claimed AS (
      UPDATE messages SET awaits_mail = false
      WHERE awaits_mail AND unread_by IN (
        SELECT unread_by FROM messages
        WHERE unread_by IS NOT NULL AND awaits_mail AND sent_at <= now() - make_interval(mins => ${UNREAD_MAIL_MINUTES}))
      RETURNING unread_by, sender_id, thread_id
    )
    SELECT reader.id AS "userId", reader.unsubscribe_key AS "unsubscribeKey", count(*) AS "messageCount",
      array_agg(DISTINCT thread_id::text) AS "threadIds"
    FROM claimed JOIN users AS reader ON reader.id = unread_by JOIN users AS sender ON sender.id = sender_id
    WHERE reader.message_mail AND NOT reader.banned AND NOT sender.banned
      AND NOT ${blockBetween(sql`reader.id`, sql`sender.id`)}
    GROUP BY reader.id`);

import { threadIsVisible } from "../../access/visibility.js";
import { empty, sql } from "../../db/index.js";
import { closedReason, otherPersonId } from "./threads.js";

/** Carries `{ to: [userId], frame }` to every process. The longest message makes about 4,600 of NOTIFY's 8,000 bytes. */
export const FRAME_CHANNEL = "chat_frames";

const messageColumns = sql`
  id, thread_id AS "threadId", sender_id AS "senderId", body, sent_at AS "sentAt", seq, client_id AS "clientId"`;

/** Up to `limit + 1` messages. The caller has checked that the viewer may see the thread. */
export function listMessages(db, threadId, { after = 0, before, order, cursor, limit }) {
  const [beyond, direction] = order === "newest" ? [sql`<`, sql`DESC`] : [sql`>`, sql`ASC`];
  return db.rows(sql`
    SELECT ${messageColumns} FROM messages WHERE thread_id = ${threadId} AND seq > ${after}
      ${before === undefined ? empty : sql`AND seq < ${before}`}
      ${cursor ? sql`AND seq ${beyond} ${cursor[0]}` : empty}
    ORDER BY seq ${direction} LIMIT ${limit + 1}`);
}

/** A thread's last messages, oldest first, for either of its people, even one who has blocked the other. */
export const listLastMessages = (db, memberId, threadId, count) =>
  db.rows(sql`
    SELECT * FROM (
      SELECT ${messageColumns} FROM messages
      WHERE thread_id = (SELECT id FROM threads WHERE id = ${threadId} AND ${memberId} IN (buyer_id, seller_id))
      ORDER BY seq DESC LIMIT ${count}
    ) AS latest ORDER BY seq`);

export const findSentMessage = (db, sender, { threadId, clientId }) =>
  db.row(sql`
    SELECT ${messageColumns} FROM messages
    WHERE sender_id = ${sender.id} AND thread_id = ${threadId} AND client_id = ${clientId}`);

/**
 * Checks, numbers, stores and announces a message in one statement. The thread's row lock puts commits,
 * and so announcements, in `seq` order. A repeated `clientId` is a unique violation, which undoes all of it.
 * Resolves to `{ closedReason }`, null when the message was stored, or to nothing if the sender has no such thread.
 */
export const insertMessage = (db, sender, { threadId, body, clientId }) =>
  db.row(sql`
    WITH target AS MATERIALIZED (
      SELECT ${otherPersonId(sender)} AS recipient_id, ${closedReason} AS closed_reason
      FROM threads WHERE id = ${threadId} AND ${threadIsVisible(sender)}
    ), numbered AS (
      UPDATE threads SET last_seq = last_seq + 1, last_message_at = clock_timestamp()
      FROM target WHERE id = ${threadId} AND closed_reason IS NULL
      RETURNING id, last_seq, last_message_at, recipient_id
    ), stored AS (
      INSERT INTO messages (thread_id, seq, sent_at, unread_by, sender_id, client_id, body)
      SELECT id, last_seq, last_message_at, recipient_id, ${sender.id}, ${clientId}, ${body} FROM numbered
      RETURNING 'message:new' AS type, ${messageColumns}
    )
    SELECT closed_reason AS "closedReason", (
      SELECT pg_notify(${FRAME_CHANNEL}, json_build_object('to', ARRAY["senderId", recipient_id], 'frame', stored)::text)
      FROM stored)
    FROM target`);

/** Also tells the reader's other devices. */
export const markRead = (db, reader, threadId, seq) =>
  db.run(sql`
    WITH marked AS (
      UPDATE messages SET unread_by = NULL
      WHERE unread_by = ${reader.id} AND thread_id = ${threadId} AND seq <= ${seq} RETURNING seq
    )
    SELECT pg_notify(${FRAME_CHANNEL}, ${JSON.stringify({ to: [reader.id], frame: { type: "thread:read", threadId, seq } })})
    WHERE EXISTS (SELECT FROM marked)`);

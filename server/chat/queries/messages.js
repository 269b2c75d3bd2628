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
 * Checks, numbers, stores and announces messages in one statement, and resolves to whether each was stored.
 * A thread's row lock puts commits, and so announcements, in `seq` order; locking by id keeps processes from
 * deadlocking. A repeated `clientId` is a unique violation, which undoes all of it.
 */
export async function insertMessages(db, drafts) {
  const column = (name) => drafts.map((draft) => draft[name]);
  const { places } = await db.row(sql`
    WITH accepted AS (
      SELECT draft.*, ${otherPersonId(sql`sender_id`)} AS recipient_id,
        row_number() OVER (PARTITION BY thread_id ORDER BY place DESC) - 1 AS from_last
      FROM unnest(
        ${column("threadId")}::uuid[], ${column("senderId")}::uuid[],
        ${column("clientId")}::text[], ${column("body")}::text[]
      ) WITH ORDINALITY AS draft (thread_id, sender_id, client_id, body, place)
      JOIN threads ON threads.id = thread_id
      WHERE sender_id IN (buyer_id, seller_id) AND ${closedReason} IS NULL
    ), numbered AS (
      UPDATE threads SET last_message_at = clock_timestamp(),
        last_seq = last_seq + (SELECT count(*) FROM accepted WHERE thread_id = threads.id)
      WHERE id = ANY(ARRAY(
        SELECT id FROM threads WHERE id IN (SELECT thread_id FROM accepted) ORDER BY id FOR NO KEY UPDATE))
      RETURNING id AS thread_id, last_seq, last_message_at
    ), stored AS (
      INSERT INTO messages (thread_id, seq, sent_at, unread_by, sender_id, client_id, body)
      SELECT thread_id, last_seq - from_last, last_message_at, recipient_id, sender_id, client_id, body
      FROM accepted JOIN numbered USING (thread_id)
      RETURNING ARRAY[sender_id, unread_by] AS people, 'message:new' AS type, ${messageColumns}
    )
    SELECT ARRAY(SELECT place::int FROM accepted) AS places,
      count(pg_notify(${FRAME_CHANNEL}, json_build_object('to', people, 'frame', to_jsonb(frame) - 'people')::text))
    FROM (SELECT * FROM stored ORDER BY seq) AS frame`);
  const stored = new Set(places);
  return drafts.map((_, index) => stored.has(index + 1));
}

/** Also tells the reader's other devices. */
export const markRead = (db, reader, threadId, seq) =>
  db.run(sql`
    WITH marked AS (
      UPDATE messages SET unread_by = NULL
      WHERE unread_by = ${reader.id} AND thread_id = ${threadId} AND seq <= ${seq} RETURNING seq
    )
    SELECT pg_notify(${FRAME_CHANNEL}, ${JSON.stringify({ to: [reader.id], frame: { type: "thread:read", threadId, seq } })})
    WHERE EXISTS (SELECT FROM marked)`);

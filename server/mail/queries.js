import { sql } from "../db/index.js";

const isActiveModerator = sql`role = 'moderator' AND NOT banned`;

/** Whether mail to the moderators would reach anyone. */
export const moderatorExists = sql`EXISTS (SELECT FROM users WHERE ${isActiveModerator})`;

export const hasModerator = async (db) => (await db.row(sql`SELECT ${moderatorExists} AS found`)).found;

const queueFor = (db, recipients, { subject, text, headers = {} }) =>
  db.run(sql`
    INSERT INTO outbox (user_id, subject, text, headers)
    SELECT id, ${subject}, ${text}, ${JSON.stringify(headers)} FROM users WHERE ${recipients}`);

/** Queue mail in the transaction that causes it. It then goes only if that commits, and outlasts a mail outage. */
export const queueMail = (db, userId, message) => queueFor(db, sql`id = ${userId}`, message);

export const queueMailToModerators = (db, message) => queueFor(db, isActiveModerator, message);

export const nextInOutbox = (db) =>
  db.row(sql`
    SELECT outbox.id, email AS "to", subject, text, headers FROM outbox JOIN users ON users.id = user_id
    WHERE send_after <= now() ORDER BY send_after LIMIT 1`);

export const postponeMail = (db, id) =>
  db.run(sql`UPDATE outbox SET send_after = now() + interval '15 minutes' WHERE id = ${id}`);

export const deleteMail = (db, id) => db.run(sql`DELETE FROM outbox WHERE id = ${id}`);

export const deleteOverdueMail = (db) => db.run(sql`DELETE FROM outbox WHERE created_at < now() - interval '3 days'`);

import { hashSecret } from "../../access/secrets.js";
import { idsBlockedBy } from "../../access/visibility.js";
import { sql } from "../../db/index.js";

export const findFeed = (db, userId) =>
  db.row(sql`SELECT created_at AS "createdAt" FROM calendar_feeds WHERE user_id = ${userId}`);

export const replaceFeed = (db, userId, token) =>
  db.row(sql`
    INSERT INTO calendar_feeds (user_id, token_hash) VALUES (${userId}, ${hashSecret(token)})
    ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = now()
    RETURNING created_at AS "createdAt"`);

export const deleteFeed = (db, userId) => db.run(sql`DELETE FROM calendar_feeds WHERE user_id = ${userId}`);

/** The feed's owner as a viewer without a role, so that the address never carries a moderator's sight. */
export const findFeedReader = (db, token) =>
  db.row(sql`
    SELECT user_id AS id, ${idsBlockedBy(sql`user_id`)} AS "blockedIds"
    FROM calendar_feeds WHERE token_hash = ${hashSecret(token)}`);

import { sql } from "../db/index.js";

const USER = sql`id, email, display_name AS "displayName", phone, role, banned, created_at AS "createdAt"`;

export const findUser = (db, id) => db.row(sql`SELECT ${USER} FROM users WHERE id = ${id}`);

export const lockUser = (tx, id) => tx.row(sql`SELECT ${USER} FROM users WHERE id = ${id} FOR UPDATE`);

export const findUserByAddress = (db, address) =>
  db.row(sql`SELECT ${USER} FROM users WHERE email = ${address} OR phone = ${address}`);

export const insertUser = (tx, { email, displayName, role, banned }) =>
  tx.row(sql`
    INSERT INTO users (email, display_name, role, banned) VALUES (${email}, ${displayName}, ${role}, ${banned})
    RETURNING ${USER}`);

export const renameUser = (db, id, displayName) =>
  db.row(sql`UPDATE users SET display_name = ${displayName} WHERE id = ${id} RETURNING ${USER}`);

export const setPhone = (db, id, phone) =>
  db.row(sql`UPDATE users SET phone = ${phone} WHERE id = ${id} RETURNING ${USER}`);

export const releasePhone = (tx, phone) => tx.run(sql`UPDATE users SET phone = NULL WHERE phone = ${phone}`);

export const setRole = (tx, id, role) => tx.run(sql`UPDATE users SET role = ${role} WHERE id = ${id}`);

export const deleteUser = (tx, id) => tx.run(sql`DELETE FROM users WHERE id = ${id}`);

export const insertInvitation = (tx, email) =>
  tx.run(sql`INSERT INTO invited_moderators (email) VALUES (${email}) ON CONFLICT DO NOTHING`);

/** Resolves to whether there was one. */
export const takeInvitation = async (tx, email) =>
  (await tx.run(sql`DELETE FROM invited_moderators WHERE email = ${email}`)) > 0;

export const keepAddress = (tx, addressHash, banned) =>
  tx.run(sql`
    INSERT INTO kept_addresses AS kept (address_hash, banned) VALUES (${addressHash}, ${banned})
    ON CONFLICT (address_hash) DO UPDATE SET banned = kept.banned OR excluded.banned`);

export const lockKeptAddress = (tx, addressHash) =>
  tx.row(sql`SELECT banned FROM kept_addresses WHERE address_hash = ${addressHash} FOR UPDATE`);

export const deleteKeptAddress = (tx, addressHash) =>
  tx.run(sql`DELETE FROM kept_addresses WHERE address_hash = ${addressHash}`);

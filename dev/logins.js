import { createSession } from "../server/access/sessions.js";
import { sql } from "../server/db/index.js";
import { apiClient } from "./apiClient.js";

// example.edu is reserved, so these accounts can get their codes nowhere but in the local inbox.
export const TEST_LOGINS = {
  student: { email: "student@example.edu", displayName: "Riley Chen" },
  seller: { email: "seller@example.edu", displayName: "Jordan Okafor" },
  moderator: { email: "moderator@example.edu", displayName: "Morgan Diaz", role: "moderator" },
};

/** Makes the account if it is missing, and resolves to its id. */
export async function ensureAccount(db, { email, displayName, role = "student", banned = false }) {
  const { id } = await db.row(sql`
    INSERT INTO users (email, display_name, role, banned) VALUES (${email}, ${displayName}, ${role}, ${banned})
    ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`);
  return id;
}

/** An account with a session, and the API as that person calls it. */
export async function actAs({ db, url }, account) {
  const id = await ensureAccount(db, account);
  const token = await createSession(db, id);
  return { ...account, id, token, ...apiClient(url, token) };
}

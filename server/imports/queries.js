import { sql } from "../db/index.js";
import { moderatorExists } from "../mail/queries.js";

/** Notes each source's settings. A source whose settings changed is due at once, and a dropped one is forgotten. */
export function recordSources(db, sources) {
  const entries = sources.map(({ jobName, entry }) => ({ name: jobName, entry }));
  return db.run(sql`
    WITH wanted AS (
      SELECT name, md5(entry::text) AS fingerprint
      FROM jsonb_to_recordset(${JSON.stringify(entries)}) AS given (name text, entry jsonb)
    ), dropped AS (
      DELETE FROM import_sources WHERE name NOT IN (SELECT name FROM wanted) RETURNING name
    ), forgotten AS (
      DELETE FROM jobs WHERE name IN (SELECT name FROM dropped)
    ), due AS (
      UPDATE jobs SET retry_at = now() FROM wanted JOIN import_sources AS known USING (name)
      WHERE jobs.name = wanted.name AND known.fingerprint <> wanted.fingerprint
    )
    INSERT INTO import_sources (name, fingerprint) SELECT name, fingerprint FROM wanted
    ON CONFLICT (name) DO UPDATE SET fingerprint = excluded.fingerprint`);
}

/** Resolves to 1 unless moderators have been told since the source's last good run. */
export const claimAlert = (db, name, succeededAt) =>
  db.run(sql`
    UPDATE import_sources SET alerted_at = now()
    WHERE name = ${name} AND (alerted_at IS NULL OR alerted_at < ${succeededAt})
      AND ${moderatorExists}`);

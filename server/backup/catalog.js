// What the database holds is read from PostgreSQL's catalog, so that a new table is backed up without being listed.
import pg from "pg";
import { raw, sql } from "../db/index.js";
import { MIGRATIONS_TABLE } from "../db/migrate.js";

export const named = (identifier) => raw(pg.escapeIdentifier(identifier));

const notOfAnExtension = (oid) => sql`NOT EXISTS (SELECT FROM pg_depend WHERE objid = ${oid} AND deptype = 'e')`;

/** Each table as `{ name, columns: [{ name, type }] }`, without the columns that PostgreSQL computes. */
export const listTables = (db) =>
  db.rows(sql`
    SELECT relname AS name, (
      SELECT json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) ORDER BY attnum)
      FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    ) AS columns
    FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> ${MIGRATIONS_TABLE}
      AND ${notOfAnExtension(sql`pg_class.oid`)}
    ORDER BY relname`);

export const listSequences = (db) =>
  db.rows(sql`
    SELECT quote_ident(sequencename) AS name, last_value::text AS value FROM pg_sequences
    WHERE schemaname = 'public' AND last_value IS NOT NULL`);

export const listForeignKeys = (db) =>
  db.rows(sql`
    SELECT relname AS "table", conname AS name, pg_get_constraintdef(pg_constraint.oid) AS definition
    FROM pg_constraint JOIN pg_class ON pg_class.oid = conrelid
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);

/** The statements that empty the schema. Dropping the schema itself would take its owner, often a superuser. */
export const listDrops = (db) =>
  db.rows(sql`
    SELECT format('DROP %s IF EXISTS %s CASCADE', type, identity) AS statement
    FROM pg_depend AS member, pg_identify_object(classid, objid, 0)
    WHERE refclassid = 'pg_namespace'::regclass AND refobjid = 'public'::regnamespace
      AND classid IN ('pg_class'::regclass, 'pg_proc'::regclass, 'pg_type'::regclass)
      AND ${notOfAnExtension(sql`member.objid`)}`);

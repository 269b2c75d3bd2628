import { sql } from "../db/index.js";

export const listMenuDays = (db, dates) =>
  db.rows(sql`
    SELECT date, hall_id AS "hallId", closed, hours, revision FROM menu_days
    WHERE date = ANY (${dates}) ORDER BY date, hall_id`);

export const listMenuItems = (db, date, hallIds) =>
  db.rows(sql`
    SELECT id, hall_id AS "hallId", date, meal, meal_label AS "mealLabel", station, name, portion, part, kcal,
      protein_g AS "proteinG", carbs_g AS "carbsG", fat_g AS "fatG", nutrition, allergens, ingredients, tags,
      fetched_at AS "fetchedAt"
    FROM menu_items JOIN menu_days USING (date, hall_id)
    WHERE date = ${date} AND hall_id = ANY (${hallIds})
    ORDER BY array_position(${hallIds}::text[], hall_id), position`);

export async function hasMenuItems(db, hallId, dates) {
  const rows = await db.rows(sql`SELECT FROM menu_items WHERE hall_id = ${hallId} AND date = ANY (${dates}) LIMIT 1`);
  return rows.length > 0;
}

/** Replaces a hall's `days` whole. Readers see the old menu or the new one, never a mix. */
export const replaceMenuDays = (db, hallId, { days, items, fetchedAt }) =>
  db.transaction(async (tx) => {
    // The upsert locks the days, so two imports of one hall take turns.
    await tx.run(sql`
      INSERT INTO menu_days (date, hall_id, closed, hours, fetched_at)
      SELECT date, ${hallId}, closed, hours, ${fetchedAt}
      FROM jsonb_to_recordset(${JSON.stringify(days)}) AS given (date date, closed boolean, hours jsonb)
      ON CONFLICT (date, hall_id) DO UPDATE
      SET closed = excluded.closed, hours = excluded.hours, fetched_at = excluded.fetched_at, revision = DEFAULT`);
    await tx.run(
      sql`DELETE FROM menu_items WHERE hall_id = ${hallId} AND date = ANY (${days.map(({ date }) => date)})`,
    );
    await tx.run(sql`
      INSERT INTO menu_items (hall_id, id, date, position, meal, meal_label, station, name, portion, part, kcal,
        protein_g, carbs_g, fat_g, nutrition, allergens, ingredients, tags)
      SELECT ${hallId}, * FROM jsonb_to_recordset(${JSON.stringify(items)}) AS given (id uuid, date date,
        position integer, meal text, "mealLabel" text, station text, name text, portion text, part text, kcal integer,
        "proteinG" float, "carbsG" float, "fatG" float, nutrition jsonb, allergens text[], ingredients text, tags text[])`);
  });

export const deleteMenusBefore = (db, date) => db.run(sql`DELETE FROM menu_days WHERE date < ${date}`);

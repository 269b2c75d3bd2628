import { pictureType } from "../../../domain/pictures.js";
import { sql } from "../../db/index.js";

/** Adds to a new entry of the log its category and, unless a correction already stands, what the event had before. */
export const recordCorrection = (tx, decisionId, category) =>
  tx.run(sql`
    UPDATE decisions SET category = ${category}, uncorrected = (
      SELECT jsonb_build_object('category', events.category, 'picture', picture, 'freeFood', free_food)
      FROM events WHERE events.id = target_id AND NOT category_corrected)
    WHERE id = ${decisionId}`);

const latest = (column, condition) => sql`(
  SELECT ${column} FROM decisions WHERE target_id = events.id AND action = 'categorize' AND ${condition}
  ORDER BY decisions.created_at DESC LIMIT 1)`;

/** Gives an event the category of its latest standing correction, or its own if none stands. */
export async function applyStandingCorrections(tx, eventId) {
  const event = await tx.row(sql`
    SELECT title, description, ${latest(sql`decisions.category`, sql`undone_at IS NULL`)} AS category,
      ${latest(sql`uncorrected`, sql`uncorrected IS NOT NULL`)} AS uncorrected
    FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`);
  if (!event) return;

  const { category, uncorrected } = event;
  // Without its fingerprint, an imported event is written afresh the next time that its source is read.
  await tx.run(sql`
    UPDATE events SET category = ${category ?? uncorrected.category}, category_corrected = ${category !== null},
      picture = ${category ? pictureType(event) : uncorrected.picture},
      free_food = ${uncorrected.freeFood || category === "free_food"}, fingerprint = NULL, updated_at = now()
    WHERE id = ${eventId}`);
}

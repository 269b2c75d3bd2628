import { raw } from "../db/index.js";

const inUtc = (column) => `to_char(listings.${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A row of `listings` as the API gives it. One JSON value reads several times faster than its columns would. */
export const listingJson = raw(`(SELECT row_to_json(shown) FROM (SELECT
  listings.id, listings.seller_id AS "sellerId",
  (SELECT display_name FROM users WHERE users.id = listings.seller_id) AS "sellerName",
  listings.title, listings.description, listings.category, listings.price_cents AS "priceCents",
  listings.condition, listings.photo_keys AS "photoKeys", listings.pickup_place AS "pickupPlace",
  listings.course_code AS "courseCode", listings.isbn, listings.reserved,
  CASE WHEN listings.hidden THEN 'hidden' ELSE listings.status END AS status,
  ${inUtc("sold_at")} AS "soldAt", ${inUtc("created_at")} AS "createdAt", ${inUtc("updated_at")} AS "updatedAt"
) AS shown)`);

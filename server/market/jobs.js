import { DAYS_UNTIL_STALE } from "../../domain/listings.js";
import { dailyAt } from "../jobs/schedules.js";
import { queueMail } from "../mail/queries.js";
import { archiveOldSales, claimStaleListings, forgetUnusedWords } from "./queries.js";

const stillForSaleMail = (titles, publicUrl) => ({
  subject:
    titles.length === 1 ? "Is your listing still for sale?" : `Are your ${titles.length} listings still for sale?`,
  text: [
    `It has been ${DAYS_UNTIL_STALE} days since you last updated:`,
    titles.map((title) => `- ${title}`).join("\n"),
    "Buyers are glad of a marketplace that is up to date. Keep, mark sold or delete your listings here:",
    `${publicUrl}/app/my-listings`,
  ].join("\n\n"),
});

/** One mail to each seller, and no second one about a listing until they have answered and it is stale again. */
const askSellers = (db, publicUrl) =>
  db.transaction(async (tx) => {
    const sellers = await claimStaleListings(tx);
    for (const { sellerId, titles } of sellers) await queueMail(tx, sellerId, stillForSaleMail(titles, publicUrl));
    return sellers.length;
  });

export const marketJobs = ({ db, settings: { campus, publicUrl } }) => [
  { name: "mail:still-for-sale", dueSince: dailyAt("10:00", campus.timeZone), run: () => askSellers(db, publicUrl) },
  { name: "clean:old-sales", dueSince: dailyAt("03:30", campus.timeZone), run: () => archiveOldSales(db) },
  { name: "clean:listing-words", dueSince: dailyAt("03:30", campus.timeZone), run: () => forgetUnusedWords(db) },
];

import { vevent } from "./feeds.js";

/** Each game is "HHMM title" or "TBA title", and then any more iCalendar lines after " ; ". All are on one day. */
export const feedOf = (games) =>
  games.map((game, uid) => {
    const [, time, rest] = /^(\S+) (.+)/.exec(game);
    const [title, ...lines] = rest.split(" ; ");
    return vevent(uid, title, time === "TBA" ? "20900310" : `20900310T${time}00Z`, ...lines);
  });

export const cardsOf = (events) =>
  events
    .map(
      ({ timeTba, start, sourceId }) =>
        `${timeTba ? "TBA" : new Date(start).toISOString().slice(11, 16).replace(":", "")} ${sourceId}`,
    )
    .sort()
    .join(", ");

export const gamesAt = (times) => times.split(" ").map((time) => `${time} State Softball vs Ames`);
export const listingsAt = (times) => times.split(" ").map((time) => `${time} Softball vs. Ames`);

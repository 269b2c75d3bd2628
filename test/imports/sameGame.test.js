import assert from "node:assert/strict";
import { test } from "node:test";
import { findDuplicates } from "../../server/imports/events/duplicates.js";
import { calendar, readText } from "../support/feeds.js";
import { cardsOf, feedOf, gamesAt, listingsAt } from "../support/games.js";

async function stored(games, sourceId, type) {
  const { events } = await readText(calendar(feedOf(games)), { type });
  const row = { sourceId, createdAt: 0, mayBeGame: true };
  return events.map((event) => ({ ...event, ...row, id: sourceId + event.externalId }));
}

async function cardsFor(schedule, listings, listedBy = "campus") {
  const events = [
    ...(await stored(schedule, "athletics", "athletics")),
    ...(await stored(listings, "campus", listedBy)),
  ];
  const duplicates = findDuplicates(events, "America/New_York");
  return cardsOf(events.filter((event) => !duplicates.has(event.id)));
}

const ONE_GAME = [
  ["State Women's Soccer vs #9 Ames- Senior Day", "Owls Women’s Soccer vs. Ames"],
  ["LSC Baseball vs Bard College", "(Baseball) Bard vs. Lakeside"],
  ["LSC Baseball at Ames State", "(Baseball) Lakeside at Ames St."],
  ["State Track at Marsh Invitational", "(Women's Track and Field) Marsh Invitational"],
  ["State Track vs Marsh Relays", "Marsh Relays ; CATEGORIES:Athletics"],
  ["State Women's Soccer vs Menlo", "Soccer vs. Menlo"],
  ["State Men's Basketball vs Ames", "State vs. Ames Men's Basketball Game"],
  ["State Baseball vs Ames Institute of Technology", "Baseball vs. AIT (DH)"],
  ["State Baseball vs Fisk State University ; LOCATION:Marsh Park", "Baseball vs. Fisk ; LOCATION:Marsh Park"],
  ["State Rifle vs Ames", "Rifle vs. Ames"],
  ["State Softball vs Bard ; LOCATION:Lakeside", "Softball: Owls vs. Bard (Senior Day) ; LOCATION:Marsh Park"],
  ["State Volleyball vs Bard ; LOCATION:Marsh Gym", "Dig Pink: Volleyball vs. Bard ; LOCATION:Marsh Gymnasium"],
];
for (const [game, listing] of ONE_GAME) {
  test(`"${listing}" is one card with its game, at another hour or with none`, async () => {
    assert.equal(await cardsFor([`1900 ${game}`], [`1800 ${listing}`]), "1900 athletics");
    assert.equal(await cardsFor([`TBA ${game}`], [`1800 ${listing}`]), "1800 campus");
    assert.equal(await cardsFor([`1900 ${game}`], [`TBA ${listing}`]), "1900 athletics");
  });
}

const TWO_EVENTS = [
  ["State Men's Basketball vs Ames", "Women's Basketball vs. Ames"],
  ["State Men's Basketball vs Ames", "Lady Owls Basketball vs. Ames"],
  ["State Men's Basketball vs Ames ; LOCATION:Marsh Gym", "Basketball vs. Ames (Women) ; LOCATION:Marsh Gym"],
  ["State Men's Basketball vs Ames", "State vs. Ames: Women's Basketball"],
  ["State Men's Basketball vs Ames", "W Basketball vs. Ames"],
  ["State Tennis at Ames", "Learn tennis with the coach at Ames"],
  ["State Softball vs Ames Tech", "Softball vs. Ames"],
  ["(Softball) Ames vs. Lakeside", "(Softball) Bard vs. Lakeside"],
  ["State Football vs Ames", "Flag Football vs. Ames"],
  ["Hockey vs Ames", "Club Hockey vs. Ames"],
  ["State Baseball vs Ames (Game 2)", "Baseball vs. Ames - Game One"],
  ["State Football vs Ames", "Tailgate: Football vs. Ames"],
  ["State Football vs Ames", "Football vs. Ames ticket pickup"],
  ["State Football vs Ames ; LOCATION:Marsh Stadium", "Sign making: Football vs. Ames ; LOCATION:Union"],
];
for (const [game, listing] of TWO_EVENTS) {
  test(`"${listing}" stays apart from "${game}"`, async () => {
    assert.equal(await cardsFor([`1900 ${game}`], [`1800 ${listing}`]), "1800 campus, 1900 athletics");
    assert.equal(await cardsFor([`TBA ${game}`], [`1800 ${listing}`]), "1800 campus, TBA athletics");
  });
}

const DOUBLEHEADERS = [
  ["1700 2000", "1700 2000", "1700 athletics, 2000 athletics"],
  ["1700 2000", "1700 1930", "1700 athletics, 2000 athletics"],
  ["1700 2000", "1700", "1700 athletics, 2000 athletics"],
  ["1700 2000", "TBA", "1700 athletics, 2000 athletics"],
  ["1700", "1700 2000", "1700 athletics, 2000 campus"],
  ["1930", "1700 2000", "1700 campus, 1930 athletics"],
  ["TBA TBA", "1700 2000", "1700 campus, 2000 campus"],
  ["1700 TBA", "1700", "1700 athletics, TBA athletics"],
  ["1700 TBA", "2000", "1700 athletics, 2000 campus"],
];
for (const [schedule, listings, cards] of DOUBLEHEADERS) {
  test(`a doubleheader that the team lists at ${schedule} and the campus at ${listings} is two cards`, async () => {
    assert.equal(await cardsFor(gamesAt(schedule), listingsAt(listings)), cards);
  });
}

test("men's and women's games on one day each keep to their own listing", async () => {
  const schedule = ["1700 State Women's Basketball vs Ames", "1900 State Men's Basketball vs Ames"];
  const swapped = ["1700 Men's Basketball vs. Ames", "1900 Women's Basketball vs. Ames"];
  assert.equal(await cardsFor(schedule, swapped), "1700 athletics, 1900 athletics");
});

test("two teams' own schedules never share a game at two hours", async () => {
  const cards = await cardsFor(["1700 Basketball vs Ames"], ["1900 Basketball vs Ames"], "athletics");
  assert.equal(cards, "1700 athletics, 1900 campus");
});

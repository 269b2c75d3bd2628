import assert from "node:assert/strict";
import { test } from "node:test";
import { cardsOf, feedOf, gamesAt, listingsAt } from "../../support/games.js";
import { startImportingCampus } from "./importingCampus.js";

const { campus, clubs, athletics, run, listed, saved, save } = await startImportingCampus();

test("a game that the campus files under another category joins the team's, and stays so", async () => {
  const listing = feedOf(["1800 Football vs. Fisk ; CATEGORIES:Social"]);
  await run(athletics, feedOf(["1900 State Football vs Fisk"]));
  for (const day of ["01", "02"]) {
    await run(campus, listing, day);
    assert.equal(cardsOf(await listed()), "1900 athletics");
  }
});

test("a save of a doubleheader's first game goes to the team's first game, at the team's hour", async () => {
  await run(campus, feedOf(listingsAt("1830 2030")));
  await save();
  await run(athletics, feedOf(gamesAt("1700 1900")));
  assert.equal(cardsOf(await saved()), "1700 athletics");
});

test("a canceled second game does not take the saved first one with it", async () => {
  await run(campus, feedOf(listingsAt("1700")));
  await save();
  await run(athletics, feedOf([...gamesAt("1700"), "TBA CANCELLED State Softball vs Ames"]));
  assert.equal(cardsOf(await listed()), "1700 campus");
});

test("three sources with three hours are one card, and a save outlives the team's copy", async () => {
  await run(campus, feedOf(listingsAt("1800")));
  await run(clubs, feedOf(listingsAt("1830")));
  await save();
  await run(athletics, feedOf(gamesAt("1900")));
  assert.equal(cardsOf(await listed()), "1900 athletics");
  await run(athletics, []);
  assert.equal((await listed()).length, 1);
  assert.equal(cardsOf(await saved()), cardsOf(await listed()));
});

test("what is not a game is two events at two hours", async () => {
  const sessions = (time) => feedOf([`${time} Open tennis at Marsh Courts`, `${time} Trivia: Staff vs. Students`]);
  await run(campus, sessions("1500"));
  await run(clubs, sessions("2000"));
  assert.equal((await listed()).length, 4);
});

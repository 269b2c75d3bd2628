import assert from "node:assert/strict";
import { test } from "node:test";
import { searchItems, searchWords } from "../../domain/search.js";

const TITLES = ["CHEM 101 notes", "Café table", "Standing desk", "Floppy disk", "Women’s soccer", "Calculus"];
const find = (typed) => searchItems(TITLES, typed, searchWords);

test("search ignores case, accents, apostrophes and word order, and takes a prefix", () => {
  assert.deepEqual(find("chem101"), ["CHEM 101 notes"]);
  assert.deepEqual(find("TABLE cafe"), ["Café table"]);
  assert.deepEqual(find("womens soc"), ["Women’s soccer"]);
});

test("one wrong letter is forgiven, and two are not", () => {
  for (const typed of ["calculas", "calclus", "callculus", "calcluus"]) assert.deepEqual(find(typed), ["Calculus"]);
  assert.deepEqual(find("kalkulus"), []);
});

test("a word that is found as typed brings no near misses", () => {
  assert.deepEqual(find("desk"), ["Standing desk"]);
});

test("an empty search keeps everything, and one of marks alone finds nothing", () => {
  assert.deepEqual(find("  "), TITLES);
  assert.deepEqual(find("%&!"), []);
});

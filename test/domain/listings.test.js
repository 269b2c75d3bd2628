import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatPrice, MAX_PRICE_CENTS, parsePrice } from "../../domain/listings.js";
import { joinIsbn, parseCourseCode, parseIsbn, searchableTexts } from "../../domain/textbooks.js";

function assertEach(parse, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((text) => [text, parse(text)])), expected);
}

test("prices are read from text, right to the cent", () => {
  assertEach(parsePrice, { 19.99: 1999, "$1,200": 120000, 12.5: 1250, " $ 4.35 ": 435, ".5": 50, "12.": 1200 });
  assertEach(parsePrice, { 0: 0, Free: 0, "15$": 1500, "12,50": 1250, "10,000.00": 1000000 });
});

test("what is not one price is not guessed at", () => {
  for (const text of [
    "",
    "$",
    ".",
    "-5",
    "1e3",
    "1.999",
    "1.200",
    "1,2,3",
    "0,500",
    "10 or 15",
    "ten",
    "0x10",
    "1 5",
  ]) {
    assert.equal(parsePrice(text), null, text);
  }
});

test("every price reads back as it is shown", () => {
  assert.deepEqual([0, 1200, 1250, 120005].map(formatPrice), ["Free", "$12", "$12.50", "$1,200.05"]);
  const readsBack = (cents) => parsePrice(formatPrice(cents)) === cents;
  fc.assert(fc.property(fc.nat(MAX_PRICE_CENTS), readsBack), { seed: 4, numRuns: 2000 });
});

test("both forms of an ISBN give the 13 digits, and a wrong digit gives none", () => {
  const isbn = "9780306406157";
  for (const text of [
    isbn,
    "978-0-306-40615-7",
    "0306406152",
    "ISBN-10: 0 306 40615 2",
    "ISBN-13 \u200f: \u200e978-0306406157",
  ]) {
    assert.equal(parseIsbn(text), isbn, text);
  }
  assertEach(parseIsbn, { "080442957x": "9780804429573", "979-10-90636-07-1": "9791090636071" });
  assertEach(parseIsbn, { 9780306406158: null, "0306406153": null, 12345: null, "": null });
});

test("a listing is searchable by both forms of each ISBN that it names", () => {
  const texts = searchableTexts({ title: "Two books", description: "Also 0-8044-2957-X.", isbn: "9780306406157" });
  assert.deepEqual(texts.slice(3), ["9780306406157", "0306406152", "9780804429573", "080442957X"]);
  assertEach(joinIsbn, { "0-306-40615-2": "9780306406157", "978-0-306": "9780306", "ti-84": "ti-84" });
});

test("course codes are written one way", () => {
  assertEach(parseCourseCode, { chem101: "CHEM 101", " cs-61a ": "CS 61A", "poli  sci 3": "POLI SCI 3" });
  assertEach(parseCourseCode, { 6.006: "6.006", "15-213": "15-213", chemistry: null, 101: null, "<b>1": null });
});

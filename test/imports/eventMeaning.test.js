import assert from "node:assert/strict";
import { test } from "node:test";
import { offersFreeFood } from "../../domain/freeFood.js";
import { calendar, readText, vevent } from "../support/feeds.js";

const offers = (description) => offersFreeFood({ title: "Thursday", description });

async function meaningOf(title, { labels = "", description = "", ...source } = {}) {
  const lines = vevent("a", title, "20300305T180000Z", `CATEGORIES:${labels}`, `DESCRIPTION:${description}`);
  const [{ category, picture, freeFood }] = (await readText(calendar([lines]), source)).events;
  return [category, picture, freeFood ? "free food" : []].flat().join(" ");
}

test("free food is found in ordinary wording", () => {
  const wordings = [
    "Pizza provided.",
    "Join us for snacks",
    "FREE FOOD!",
    "Lunch will be served at noon.",
    "We'll have bagels and coffee.",
    "Dinner is on us.",
    "A free, shared dinner for all.",
    "Plan our spring fundraiser. Pizza provided.",
    "Light refreshments to follow.",
    "Come grab a burger before the game.",
    "Free gluten-free cookies for everyone.",
    "Free admission, and free tacos too.",
    "Pizza provided, with gluten-free options.",
    "Tickets are $5. Popcorn is free.",
    "Bring a can for the food drive and stay for pizza.",
    "No experience needed, snacks provided.",
    "Learn about internships over free lunch.",
    "Free and open to all. Food will be provided.",
  ];
  assert.deepEqual(
    wordings.filter((text) => !offers(text)),
    [],
  );
});

test("food that is sold, collected, studied or brought along is not free food", () => {
  const wordings = [
    "A talk on gluten-free food.",
    "Gluten-free food is available.",
    "Learn to bake gluten-free cookies.",
    "Gluten free pizza options at the café.",
    "Free admission. Food trucks will be on site.",
    "Free admission to the food and wine exhibit.",
    "Help with our food drive: bring canned food and snacks.",
    "Bake sale! Cookies, brownies and cupcakes.",
    "Food available for purchase.",
    "Pizza is $2 a slice.",
    "Feel free to bring your lunch.",
    "Bring your own snacks.",
    "Lunch will not be provided.",
    "No food or drinks in the gallery.",
    "A free lecture on food insecurity.",
    "Tickets cost $40. Dinner is included.",
    "The history of pizza in Naples.",
    "Pack meals for families in need.",
    "Help us in providing meals to neighbors in need.",
    "Our fundraiser is back. Stop by for a cupcake.",
    "Enjoy lunch on the lawn. Three food trucks will be there.",
    "Come pie a professor for fun and prizes.",
    "Snacks and sealed drinks will be allowed.",
    "Transportation, lunch and climbing gear are provided.",
    "Learn the waffle stitch.",
    "Free coffee in the lobby.",
  ];
  assert.deepEqual(wordings.filter(offers), []);
});

test("wording gives each of the nine categories and a picture to match", async () => {
  const expected = {
    "Rooftop mixer": "social default",
    "Movie night on the quad": "social movie",
    "Volleyball vs. Lakeside": "sports game",
    "Robotics club general meeting": "clubs default",
    "Résumé review with employers": "career talk",
    "Sigma Kappa bid day": "greek_life default",
    "Sunrise yoga": "fitness fitness",
    "Phi Beta Kappa lecture": "academic talk",
    "Wind ensemble concert": "arts_music show",
    "Free pizza with the physics club": "free_food food free food",
  };
  for (const [title, meaning] of Object.entries(expected)) assert.equal(await meaningOf(title), meaning, title);
});

test("an event with free food stays in a more telling category", async () => {
  assert.equal(await meaningOf("Career fair", { description: "Pizza provided." }), "career talk free food");
  assert.equal(
    await meaningOf("Game night", { description: "Pizza provided.", labels: "Social" }),
    "free_food food free food",
  );
});

test("the operator's mapping comes before the source's labels, and those before the wording", async () => {
  assert.equal(await meaningOf("Jazz hour", { labels: "Fitness" }), "fitness show");
  assert.equal(
    await meaningOf("Jazz hour", { labels: "Fitness,Rec Hub", categories: { "rec hub": "clubs" } }),
    "clubs show",
  );
});

test("a source's default is for what nothing else settles", async () => {
  assert.equal(await meaningOf("Thursday at six", { defaultCategory: "career" }), "career talk");
  assert.equal(await meaningOf("Sunrise yoga", { defaultCategory: "career" }), "fitness fitness");
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { isSavedWeek, packWeek, savedMenu } from "../../app/src/screens/dining/savedWeek";
import { MEAL_IDS } from "../../domain/meals";
import { datesFrom } from "../../domain/time";
import { dish } from "../support/dishes";
import { refusal, renderApp } from "./support/render";

const DISHES = [
  dish("Roast Chicken", 280, 34, { portion: "5 oz", ingredients: "Chicken, thyme", nutrition: { sodiumMg: 460 } }),
  dish("Brown Rice", 150, 4, { tags: ["vegan"] }),
  dish("Buttered Peas", 60, 3, { tags: ["vegan"], allergens: ["Milk"] }),
  dish("Daily Special", null, null, { allergens: null }),
];

const menuOn = (date, dishes = DISHES) => ({
  date,
  version: "first",
  halls: [{ id: "north", name: "North Hall", closed: false, hours: [], overnightHours: [] }],
  items: MEAL_IDS.flatMap((meal) =>
    dishes.map((item, index) => ({
      id: `${date}-${meal}-${index}`.padEnd(36, "x"),
      hallId: "north",
      date,
      meal,
      mealLabel: null,
      portion: null,
      part: null,
      fetchedAt: `${date}T09:00:00.000Z`,
      ...item,
    })),
  ),
});

const answerWithMenu = ({ params }) => menuOn(params.date);
const answerWithWeek = ({ params }) => ({
  items: datesFrom(params.from, 7).map((date) => ({ date, version: "first" })),
});
const open = (path) => renderApp(path, { answers: { "GET /menu": answerWithMenu, "GET /menu/week": answerWithWeek } });

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test("a dish opens its label, and one that dining left blank says so", async () => {
  await open("dining");
  expect(await screen.findByText("Lists milk")).toBeVisible();
  await press(/Roast Chicken/);
  expect(await screen.findByText("Sodium 460 mg")).toBeVisible();
  expect(screen.getByText("20%")).toBeVisible();
  expect(screen.getByText("None listed by dining")).toBeVisible();

  await press("Back");
  await press(/Daily Special/);
  expect(await screen.findByText("Allergen information not provided")).toBeVisible();
  expect(screen.getByText("– kcal")).toBeVisible();
});

test("the plate sheet says when there is no plate, and when there is no other", async () => {
  await open("dining");
  await press("Build a plate");
  expect(await screen.findByText("Not enough dishes for this goal today.")).toBeVisible();
  await press("Lighter", "tab");
  expect(screen.getByText("490 kcal")).toBeVisible();
  expect(screen.getByText("5 oz · Kitchen")).toBeVisible();
  await press("Shuffle");
  expect(screen.getByText("No other plate fits this goal.")).toBeVisible();
});

test("the phone's sliders cannot cross, and clearing filters keeps the allergens", async () => {
  await open("dining");
  await press("Filters");
  await press("Milk");
  fireEvent(screen.getByLabelText("Maximum calories"), "valueChange", 500);
  fireEvent(screen.getByLabelText("Minimum calories"), "valueChange", 900);
  expect(screen.getByLabelText("Minimum calories")).toHaveAccessibilityValue({ text: "450 kcal" });

  await press("Done");
  await press("Clear filters");
  expect(await screen.findByText("2 dishes hidden")).toBeVisible();
  expect(screen.queryByText("Buttered Peas")).toBeNull();
});

test("search forgives a wrong letter, and lists favorites until something is typed", async () => {
  await open("dining/search");
  fireEvent.changeText(await screen.findByRole("searchbox"), "chiken");
  await press("Favorite Roast Chicken", "checkbox");
  await press("Clear search");
  expect(await screen.findByText("Your favorites")).toBeVisible();
  expect(screen.getByText(/North Hall · \+20\smore/)).toBeVisible();
});

test("a menu that fails to load is not called unpublished, and can be tried again", async () => {
  const server = await renderApp("dining", { answers: { "GET /menu": refusal(500, "unexpected", "It broke.") } });
  expect(await screen.findByText("It broke.")).toBeVisible();
  expect(screen.queryByText("Menu not published yet.")).toBeNull();
  server.answers["GET /menu"] = answerWithMenu;
  await press("Try again");
  expect(await screen.findByText("Brown Rice")).toBeVisible();
});

test("a week of 450 different dishes a day is saved in a third of its size, and comes back whole", () => {
  const recipe = (number) =>
    dish(`Dish ${number}`, number % 700, number % 40, {
      nutrition: { sodiumMg: number, sugarG: 3, fiberG: 2, saturatedFatG: 1.5, cholesterolMg: 20, potassiumMg: 310 },
      ingredients: Array.from({ length: 40 }, (_, place) => `enriched ingredient ${(number * place) % 3001}`).join(
        ", ",
      ),
    });
  const week = datesFrom("2027-01-07", 7).map((date, day) => {
    const menu = menuOn(date, Array(150).fill({}));
    return { ...menu, items: menu.items.map((item, index) => ({ ...item, ...recipe(day * 450 + index) })) };
  });

  const text = JSON.stringify(packWeek(week));
  expect(text.length).toBeLessThan(JSON.stringify(week).length / 3);
  const saved = JSON.parse(text);
  expect(savedMenu(saved, "2027-01-13")).toEqual(week[6]);
  expect([saved, { ...saved, values: [] }, { values: [], days: [null] }].map(isSavedWeek)).toEqual([
    true,
    false,
    false,
  ]);
});

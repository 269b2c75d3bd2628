import { fireEvent, screen } from "@testing-library/react-native";
import { MODERATOR, renderApp } from "./support/render";

const HALL = {
  id: "menus:commons",
  kind: "menus",
  name: "The Commons",
  format: "nutrislice",
  running: false,
  stale: true,
  lastRunAt: "2020-03-05T14:00:00.000Z",
  lastSuccessAt: "2020-03-02T09:00:00.000Z",
  retryAt: null,
  error: "menus.example.edu answered HTTP 403 (Forbidden).",
  counts: { dishes: 1200, meals: 21, days: 7 },
  warnings: [],
};

const openSources = (items, answers) =>
  renderApp("moderation/sources", { user: MODERATOR, answers: { "GET /moderation/sources": { items }, ...answers } });

test("Sources shows a source's trouble and its last good run, and starts it", async () => {
  await openSources([HALL], { "POST /moderation/sources/menus:commons/run": { ...HALL, running: true } });
  expect(await screen.findByText("Out of date")).toBeVisible();
  for (const text of [HALL.error, "1,200", /Last good run: Mon, Mar 2, 2020/])
    expect(screen.getByText(text)).toBeVisible();

  fireEvent.press(screen.getByRole("button", { name: "Run now: The Commons" }));
  expect(await screen.findByText("Running")).toBeVisible();
});

test("Sources says where to add the first one", async () => {
  await openSources([]);
  expect(await screen.findByText("No sources yet")).toBeVisible();
});

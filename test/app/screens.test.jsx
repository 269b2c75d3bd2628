import { screen, waitFor } from "@testing-library/react-native";
import { screens, tabs } from "../../app/src/navigation/routes";
import { navigationRef } from "../../app/src/utils/navigation";
import { SCREEN_PATHS } from "../support/screenPaths";
import { MODERATOR, refusal, renderApp, setOnline, UNREACHABLE } from "./support/render";

const ROUTES = [...tabs, ...screens];
const PARAMS = { id: MODERATOR.id, date: "2090-01-06", targetType: "user", targetId: MODERATOR.id };

const settled = () => waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));

test("the browser's tour leaves out no screen", () => {
  expect([...SCREEN_PATHS].sort()).toEqual(ROUTES.map(({ path }) => path).sort());
});

test.each(ROUTES)("$name opens with nothing saved, offline and then on a failing server", async (route) => {
  const link = route.path.replace(/:(\w+)\??/g, (_, name) => PARAMS[name]);
  const user = route.name === "SignIn" ? undefined : MODERATOR;
  const server = await renderApp(link, { user, answers: { "*": UNREACHABLE } });
  await setOnline(false);
  await settled();
  expect(navigationRef.getCurrentRoute().name).toBe(route.name);
  expect(screen.getByText("Offline – showing saved data")).toBeVisible();

  server.answers["*"] = refusal(500, "internal", "The server failed.");
  await setOnline(true);
  await settled();
  await waitFor(() => expect(screen.queryAllByText(/^(You’re offline|Offline –)/)).toHaveLength(0));
  expect(screen.queryByText("Something went wrong")).toBeNull();
});

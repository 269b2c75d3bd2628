import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { useModeration } from "../../app/src/screens/moderation/store";
import { renderApp, STUDENT, UNREACHABLE } from "./support/render";
import { tap } from "./support/taps";

const POSTED = "2027-01-05T15:00:00.000Z";
const LAMP = {
  id: "lamp",
  sellerId: "ada",
  sellerName: "Ada",
  title: "Desk lamp",
  description: "Bulb included",
  category: "furniture",
  priceCents: 1500,
  condition: "good",
  photoKeys: ["00000000-0000-4000-8000-000000000001", "00000000-0000-4000-8000-000000000002"],
  status: "active",
  createdAt: POSTED,
  updatedAt: POSTED,
};
const OWN_LAMP = { ...LAMP, sellerId: STUDENT.id };

const list = (...items) => ({ items, nextCursor: null });

const press = async (name) => tap(await screen.findByRole("button", { name }));

test("a listing opens from the grid without the server, swipes, and goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await renderApp("marketplace", { answers: { "GET /listings": list(LAMP), "GET /listings/lamp": UNREACHABLE } });
  await press(/^Desk lamp, \$15/);
  expect(await screen.findByText("Bulb included")).toBeVisible();

  fireEvent.scroll(screen.getByLabelText("Desk lamp, photo 1 of 2"), { nativeEvent: { contentOffset: { x: 700 } } });
  expect(screen.getByText("2 / 2")).toBeVisible();
  await press("Share");
  expect(JSON.stringify(share.mock.lastCall)).toContain("/app/marketplace/lamp");
});

test("a blocked seller's listings leave the grid before the server is asked again", async () => {
  await renderApp("marketplace", { user: STUDENT, answers: { "GET /listings": list(LAMP) } });
  await screen.findByText("Desk lamp");
  await act(async () => useModeration.setState({ blockedIds: ["ada"] }));
  expect(screen.queryByText("Desk lamp")).toBeNull();
});

test("an edit from My listings' sheet sends only what changed, with a keypad's decimal comma", async () => {
  const answers = {
    "GET /me/listings": list(OWN_LAMP),
    "GET /listings/lamp": OWN_LAMP,
    "PATCH /listings/lamp": ({ body }) => ({ ...OWN_LAMP, ...body, updatedAt: "2027-01-06T15:00:00.000Z" }),
  };
  const server = await renderApp("my-listings", { user: STUDENT, answers });
  await press("Options for Desk lamp");
  await press("Edit");
  fireEvent.changeText(await screen.findByLabelText("Price"), "12,50");
  await press("Save changes");
  expect(await screen.findByText("$12.50")).toBeVisible();
  expect(server.calls("PATCH /listings/lamp").map(({ body }) => body)).toEqual([{ priceCents: 1250 }]);
});

test("an unfinished listing sends nothing, and comes back as a draft", async () => {
  const server = await renderApp("sell", { user: STUDENT, answers: { "GET /listings": list() } });
  fireEvent.changeText(await screen.findByLabelText("Title"), "Kettle");
  await press("Post listing");
  expect(await screen.findByText("Add at least one photo.")).toBeVisible();
  expect(server.calls("POST /listings")).toEqual([]);

  await press("Back");
  await press("Sell");
  expect(await screen.findByDisplayValue("Kettle")).toBeVisible();
});

test("a seller's page opens from a link", async () => {
  const seller = { id: "ada", displayName: "Ada", joinedAt: POSTED, activeCount: 1, soldCount: 3 };
  const server = await renderApp("sellers/ada", {
    answers: { "GET /sellers/ada": seller, "GET /listings": list(LAMP) },
  });
  expect(await screen.findByText("3 sold")).toBeVisible();
  expect(server.calls("GET /listings").at(-1).params.sellerId).toBe("ada");
});

test("saved searches show their new matches", async () => {
  const search = { id: "search", q: "lamp", categories: ["furniture"], free: true, newCount: 99 };
  await renderApp("saved-searches", { user: STUDENT, answers: { "GET /saved-searches": list(search) } });
  expect(await screen.findByText("“lamp” · Free · Furniture")).toBeVisible();
  expect(screen.getByText("99+ new")).toBeVisible();
});

test("a suspended student is told so in place of the form", async () => {
  await renderApp("sell", { user: { ...STUDENT, banned: true } });
  expect(await screen.findByText("Your account is suspended")).toBeVisible();
  expect(screen.queryByLabelText("Title")).toBeNull();
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { createPersistedStore, restoreStores, setStorageOwner } from "../../app/src/utils/storage";

/** The same store as a new launch of the app would find it. */
async function launch(options) {
  const initial = () => ({ items: [], query: "", draft: "" });
  const store = createPersistedStore("notes", initial, { device: ["items", "query"], personal: ["draft"], ...options });
  await restoreStores();
  return store;
}

async function change(store, fields) {
  store.setState(fields);
  await jest.runAllTimersAsync();
}

const savedRows = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

beforeEach(async () => {
  jest.useFakeTimers();
  await setStorageOwner(null);
  await AsyncStorage.clear();
});

test("a big cache comes back whole, in rows that Android can read", async () => {
  const items = ["🍕".repeat(700_000), "a🍕".repeat(400_000)];
  await change(await launch(), { items });

  for (const [, row] of await savedRows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(row.isWellFormed()).toBe(true);
  }
  const store = await launch();
  expect(store.getState().items.join() === items.join()).toBe(true);

  await change(store, { items: ["short"] });
  expect((await launch()).getState().items).toEqual(["short"]);
  expect(await savedRows()).toHaveLength(1);
});

test("typing writes one small row and leaves the cache alone", async () => {
  const store = await launch();
  await change(store, { items: ["cached"] });
  jest.mocked(AsyncStorage.multiSet).mockClear();

  store.setState({ query: "p" });
  await change(store, { query: "pi" });
  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls)).not.toContain("cached");
});

test.each([
  '{"version":1,"value":["cut',
  "",
  "null",
  '{"version":1,"value":"not a list"}',
  '{"version":0,"value":[1]}',
])("a field saved as %j is dropped and the others are kept", async (damaged) => {
  await change(await launch(), { items: ["cached"], query: "pizza" });
  const [key] = (await savedRows()).find(([, row]) => row.includes("cached"));
  await AsyncStorage.setItem(key, damaged);
  expect((await launch()).getState()).toMatchObject({ items: [], query: "pizza" });
});

test("a field takes each migration that it has missed, once, and its neighbors stay as they are", async () => {
  const named = (items) => items.map((name) => ({ name }));
  const listed = (items) => items.map(({ name }) => ({ names: [name] }));
  await change(await launch(), { items: ["peanuts"], query: "pizza" });
  const latest = { migrations: { items: [named, listed] } };
  expect((await launch(latest)).getState()).toMatchObject({ items: [{ names: ["peanuts"] }], query: "pizza" });

  await change(await launch({ migrations: { items: [named] } }), { items: [{ name: "soy" }] });
  expect((await launch(latest)).getState().items).toEqual([{ names: ["soy"] }]);
});

test("a release that is rolled back leaves a newer value for its return", async () => {
  const newer = { migrations: { query: [(query) => query.trim()] } };
  await change(await launch(newer), { query: "pizza" });
  const older = await launch();
  expect(older.getState().query).toBe("");
  await change(older, { items: ["cached"] });
  expect((await launch(newer)).getState().query).toBe("pizza");
});

test("when storage is full the data stays on screen and small fields are still saved", async () => {
  const store = await launch();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("database or disk is full"));
  await change(store, { items: ["too big"], query: "pizza" });
  expect(store.getState().items).toEqual(["too big"]);
  expect((await launch()).getState()).toMatchObject({ items: [], query: "pizza" });
});

test("personal fields survive a restart and leave memory and disk at sign-out", async () => {
  await setStorageOwner("riley");
  await change(await launch(), { items: ["public"], draft: "private" });
  const store = await launch();
  expect(store.getState().draft).toBe("private");

  store.setState({ draft: "private and not yet written" });
  await setStorageOwner(null);
  await jest.runAllTimersAsync();
  expect(store.getState()).toMatchObject({ items: ["public"], draft: "" });
  expect(JSON.stringify(await savedRows())).not.toContain("private");
});

import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { usePagedList } from "../../app/src/utils/usePagedList";

const page = (ids, nextCursor = null) => ({ items: ids.map((id) => ({ id })), nextCursor });

function renderList(fetchPage, options) {
  const useList = (key) => usePagedList((cursor) => fetchPage(cursor, key), { key, ...options });
  const { result, rerender } = renderHook(useList, { wrapper: NavigationContainer, initialProps: "first" });
  const shows = (ids) => waitFor(() => expect(result.current.items.map((item) => item.id)).toEqual(ids));
  return { result, rerender, shows };
}

test("pages join without repeats, and a refresh keeps as many as were shown", async () => {
  let pages = { start: page([1, 2], "next"), next: page([2, 3]) };
  const { result, shows } = renderList(async (cursor = "start") => pages[cursor]);
  await shows([1, 2]);
  await act(result.current.loadMore);
  await shows([1, 2, 3]);

  pages = { start: page([0, 1], "next"), next: page([3]) };
  await act(result.current.refresh);
  await shows([0, 1, 3]);
  expect(result.current.hasMore).toBe(false);
});

test("a failure leaves what is on screen", async () => {
  const fetchPage = jest.fn().mockRejectedValue(new Error("Offline"));
  const { result, shows } = renderList(fetchPage, { cached: [{ id: "saved" }] });
  await waitFor(() => expect(result.current.error?.message).toBe("Offline"));
  await shows(["saved"]);

  fetchPage.mockResolvedValueOnce(page([1], "next"));
  await act(result.current.refresh);
  await act(result.current.loadMore);
  await act(result.current.refresh);
  await shows([1]);
  expect(result.current.moreError.message).toBe("Offline");
});

test("a slow answer to an earlier search does not replace a later one", async () => {
  let answerFirst;
  const slow = new Promise((resolve) => (answerFirst = resolve));
  const { rerender, shows } = renderList(async (cursor, key) => (key === "first" ? slow : page(["later"])));
  await shows([]);
  rerender("second");
  await shows(["later"]);
  await act(async () => answerFirst(page(["earlier"])));
  await shows(["later"]);
});

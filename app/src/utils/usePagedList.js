import { useLayoutEffect, useRef, useState } from "react";
import { useRefresh } from "./useRefresh";

const NO_ITEMS = [];
const NO_PAGES = { items: NO_ITEMS, pageCount: 0 };

function append(list, page) {
  const known = new Set(list.items.map((item) => item.id));
  return {
    items: [...list.items, ...page.items.filter((item) => !known.has(item.id))],
    nextCursor: page.nextCursor,
    pageCount: list.pageCount + 1,
  };
}

async function fetchPages(fetchPage, count) {
  let list = NO_PAGES;
  do list = append(list, await fetchPage(list.nextCursor));
  while (list.nextCursor && list.pageCount < count);
  return list;
}

/**
 * A cursor-paged list that refreshes as `useRefresh` does. A refresh fetches as many pages as were shown, so
 * going back to the list keeps its place.
 * @param {Function} fetchPage - `cursor => Promise<{items, nextCursor}>`; the first page has no cursor
 * @param {Array} options.cached - Shown until the server answers for this `key`
 */
export function usePagedList(fetchPage, { cached = NO_ITEMS, ...options } = {}) {
  const shownPages = useRef(1);
  const [next, setNext] = useState({});
  const { data, setData, ...status } = useRefresh(() => fetchPages(fetchPage, shownPages.current), options);
  const { loadingMore = false, moreError = null } = data && next.after === data ? next : {};

  useLayoutEffect(() => {
    shownPages.current = data?.pageCount ?? 1;
  });

  async function loadMore() {
    if (!data?.nextCursor || loadingMore) return;
    setNext({ after: data, loadingMore: true });
    try {
      const page = await fetchPage(data.nextCursor);
      setData((list) => (list?.nextCursor === data.nextCursor ? append(list, page) : list));
    } catch (error) {
      setNext({ after: data, moreError: error });
    }
  }

  return {
    ...status,
    items: data?.items ?? cached,
    hasMore: Boolean(data?.nextCursor),
    loadMore,
    loadingMore,
    moreError,
    setItems: (change) => setData((list) => list && { ...list, items: change(list.items) }),
  };
}

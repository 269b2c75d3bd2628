import { createPersistedStore } from "../../../utils/storage";
import { usePagedList } from "../../../utils/usePagedList";
import { fetchSubmissions } from "../api";
import { isEvent } from "./deviceCopy";

const useSubmissionCopy = createPersistedStore("submissions", () => ({ latest: [] }), {
  personal: ["latest"],
  checks: { latest: (events) => events.every(isEvent) },
});

async function loadSubmissions(cursor) {
  const page = await fetchSubmissions(cursor);
  if (!cursor) useSubmissionCopy.setState({ latest: page.items });
  return page;
}

/** The student's own events, as usePagedList gives them. The first page is kept for when there is no connection. */
export const useSubmissions = () => usePagedList(loadSubmissions, { cached: useSubmissionCopy((copy) => copy.latest) });

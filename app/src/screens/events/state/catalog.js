import { toEntries } from "../../../../../domain/eventAgenda";
import { createPersistedStore } from "../../../utils/storage";
import { takeTurns } from "../../../utils/takeTurns";
import { useTimeZone } from "../../campus/store";
import { fetchMonth, fetchMonthVersions } from "../api";
import { packMonths, unpackMonths } from "./deviceCopy";

/** Every event from today on, as `months: [{ month, version, items }]`. Null until it has loaded once. */
const useCatalog = createPersistedStore("events", () => ({ months: null, copy: null }), { device: ["copy"] });

useCatalog.subscribe(({ months, copy }, before) => {
  const restoredOrCleared = copy !== before.copy && months === before.months;
  if (restoredOrCleared) useCatalog.setState({ months: copy && unpackMonths(copy) });
});

const keep = (months) => useCatalog.setState({ months, copy: packMonths(months) });

async function fetchChangedMonths() {
  const versions = await fetchMonthVersions();
  const known = useCatalog.getState().months;
  const loads = versions.map(
    ({ month, version }) =>
      known?.find((held) => held.month === month && held.version === version) ?? fetchMonth(month),
  );
  // On a first visit, today is shown without waiting for the months after it.
  const showFirst = async () => !known && loads.length > 1 && keep([await loads[0]]);
  const [months] = await Promise.all([Promise.all(loads), showFirst()]);
  if (months.length !== known?.length || months.some((month, index) => month !== known[index])) keep(months);
}

const inTurn = takeTurns();

export const refreshCatalog = () => inTurn(fetchChangedMonths);

/** Takes events off the screen at once. Their months are then fetched again at the next refresh. */
export function dropFromCatalog(isGone) {
  const { months } = useCatalog.getState();
  if (!months?.some(({ items }) => items.some(isGone))) return;
  const without = (month) => ({ ...month, version: null, items: month.items.filter((event) => !isGone(event)) });
  keep(months.map((month) => (month.items.some(isGone) ? without(month) : month)));
}

let arranged = {};

/** The catalog as entries of domain/eventAgenda, worked out once for all screens. Null until it has loaded. */
export function useEntries() {
  const timeZone = useTimeZone();
  return useCatalog(({ months }) => months && entriesOf(months, timeZone));
}

function entriesOf(months, timeZone) {
  if (arranged.months !== months || arranged.timeZone !== timeZone) {
    const events = months.flatMap(({ items }) => items);
    arranged = { months, timeZone, entries: toEntries(events, timeZone) };
  }
  return arranged.entries;
}

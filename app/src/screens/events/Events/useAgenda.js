import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { entriesOn, firstOfEachSeries, groupByDay } from "../../../../../domain/eventAgenda";
import { useTheme } from "../../../theme";
import { useFilters } from "../state/filters";
import { usePreparedSearch } from "../state/search";
import { useEntries } from "../store";
import { agendaRows } from "./agendaRows";
import { applyFilters } from "./applyFilters";

/** The rows to list under the present filters: for all days, or for the one `date` chosen on the calendar. */
export function useAgenda(clock, date) {
  const theme = useTheme();
  // Of two columns, the calendar takes one.
  const columns = date ? 1 : theme.columns;
  const entries = useEntries();
  // A chip or a letter is drawn first, and the list follows.
  const filters = useDeferredValue(useFilters());
  const [openDates, setOpenDates] = useState([]);
  usePreparedSearch(entries);

  const { matching, alsoFreeFood } = useMemo(
    () => applyFilters(entries ?? [], filters, clock),
    [entries, filters, clock],
  );

  const listed = useMemo(() => {
    const searching = Boolean(filters.query.trim());
    const inView = (some) => (date ? entriesOn(some, date) : searching ? firstOfEachSeries(some) : some);
    const days = groupByDay(inView(matching), date ?? clock.today);
    return {
      rows: agendaRows(days, { columns, openDates, folds: !searching }),
      moreWithFood: inView(alsoFreeFood).length,
    };
  }, [matching, alsoFreeFood, filters.query, date, clock.today, columns, openDates]);

  const toggleFold = useCallback(
    (day) => setOpenDates((open) => (open.includes(day) ? open.filter((other) => other !== day) : [...open, day])),
    [],
  );

  return { ...listed, loaded: Boolean(entries), filters, matching, toggleFold };
}

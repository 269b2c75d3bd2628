import { useCallback, useMemo, useState } from "react";
import { entriesOn, firstOfEachSeries, groupByDay } from "../../../../../domain/eventAgenda";
import { useTheme } from "../../../theme";
import { usePreparedSearch } from "../state/search";
import { useEntries } from "../store";
import { agendaRows } from "./agendaRows";
import { applyFilters } from "./applyFilters";

const DAYS_AT_A_TIME = 14;

/** The rows to list under `filters`: for the coming days, which `listMore` adds to, or for the calendar's `date`. */
export function useAgenda(filters, clock, date) {
  const theme = useTheme();
  // Of two columns, the calendar takes one.
  const columns = date ? 1 : theme.columns;
  const entries = useEntries();
  const [openDates, setOpenDates] = useState([]);
  const [dayCount, setDayCount] = useState(DAYS_AT_A_TIME);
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
      rows: agendaRows(days.slice(0, dayCount), { columns, openDates, folds: !searching }),
      listMore: () => days.length > dayCount && setDayCount(dayCount + DAYS_AT_A_TIME),
      moreWithFood: inView(alsoFreeFood).length,
    };
  }, [matching, alsoFreeFood, filters.query, date, clock.today, columns, openDates, dayCount]);

  const toggleFold = useCallback(
    (day) => setOpenDates((open) => (open.includes(day) ? open.filter((other) => other !== day) : [...open, day])),
    [],
  );

  return { ...listed, loaded: Boolean(entries), matching, toggleFold };
}

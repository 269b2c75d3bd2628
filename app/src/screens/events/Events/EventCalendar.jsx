import { useCallback } from "react";
import { busyDates } from "../../../../../domain/eventAgenda";
import { LoadState } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";

// The calendar library is large, so the web app fetches it when it is first wanted.
const loadCalendar = () => import("../../../components/molecules/MonthCalendar/MonthCalendar");

export default function EventCalendar({ entries, today, ...selection }) {
  const status = useRefresh(loadCalendar);
  const markedIn = useCallback((from, to) => busyDates(entries, from < today ? today : from, to), [entries, today]);
  const MonthCalendar = status.data?.default;
  if (!MonthCalendar) return <LoadState status={{ ...status, error: status.error && { code: "offline" } }} />;
  return <MonthCalendar today={today} markedIn={markedIn} {...selection} />;
}

import { useMemo } from "react";
import { campusDate } from "../../../../domain/time";
import { useNow } from "../../utils/useNow";
import { useTimeZone } from "../campus/store";

/** `{ now, today, timeZone }` on campus. It moves on each minute. */
export function useClock() {
  const now = useNow();
  const timeZone = useTimeZone();
  return useMemo(() => ({ now, today: campusDate(now, timeZone), timeZone }), [now, timeZone]);
}

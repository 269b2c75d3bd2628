import { formatAge } from "../../../../domain/time";
import { useNow } from "../../utils/useNow";
import { useTimeZone } from "../campus/store";

/** "5 min ago", kept current. */
export const useAge = (instant) => formatAge(instant, useNow(), useTimeZone());

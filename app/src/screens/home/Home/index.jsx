import { useScrollToTop } from "@react-navigation/native";
import { useMemo, useRef } from "react";
import { todayAtAGlance } from "../../../../../domain/eventAgenda";
import { LoadState, Screen } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshEvents, useEntries } from "../../events/store";
import { useClock } from "../../events/useClock";
import { refreshAnnouncements } from "../store";
import Announcements from "./Announcements";
import { ComingUp, NextSaved, Today } from "./EventSections";
import FavoriteDishes from "./FavoriteDishes";
import IndependenceNotice from "./IndependenceNotice";
import LiveNow from "./LiveNow";
import { useFetchAhead } from "./useFetchAhead";

const FULL_DAY = 3;

export default function Home() {
  const clock = useClock();
  const entries = useEntries();
  const status = useRefresh(() => Promise.all([refreshEvents(), refreshAnnouncements()]));
  const day = useMemo(() => entries && todayAtAGlance(entries, clock.now, clock.today), [entries, clock]);
  const scrollerRef = useRef(null);
  useScrollToTop(scrollerRef);
  useFetchAhead(!status.loading && !status.error);

  // Home always opens on a large picture: of what is live, or else of what comes next.
  const featured = day?.live.length === 0 ? (day.restOfToday[0] ?? day.comingUp[0]) : null;
  const comingUp = day?.restOfToday.length < FULL_DAY && (
    <ComingUp events={day.comingUp} featured={featured} clock={clock} />
  );
  const opensOnLaterDay = day?.comingUp.includes(featured);

  return (
    <Screen title="Belltower" status={status} scrollerRef={scrollerRef}>
      <IndependenceNotice />
      {day ? (
        <>
          <LiveNow timed={day.live} ongoing={day.ongoing} clock={clock} />
          <Today events={day.restOfToday} featured={featured} clock={clock} />
          <NextSaved clock={clock} />
        </>
      ) : (
        <LoadState status={status} />
      )}
      {opensOnLaterDay && comingUp}
      <FavoriteDishes today={clock.today} />
      <Announcements clock={clock} />
      {!opensOnLaterDay && comingUp}
    </Screen>
  );
}

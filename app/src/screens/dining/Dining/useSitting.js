import { useCallback, useMemo, useState } from "react";
import { currentMeal } from "../../../../../domain/hallHours";
import { campusDate } from "../../../../../domain/time";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import { useDiningChoices, useMenu } from "../store";

// A pick lasts for the day on which it was made, so a screen left open overnight starts afresh.
const standing = (pick, today) => (pick.madeOn === today ? pick : {});

/** The hall, date and meal on screen, with their dishes. It follows the campus clock until the student picks. */
export function useSitting() {
  const now = useNow();
  const timeZone = useTimeZone();
  const today = campusDate(now, timeZone);

  const [lastPick, setLastPick] = useState({});
  const picked = standing(lastPick, today);
  const pick = useCallback(
    (choice) => setLastPick((last) => ({ ...standing(last, today), ...choice, madeOn: today })),
    [today, setLastPick],
  );

  const date = picked.date ?? today;
  const menu = useMenu(date);
  const todaysMenu = useMenu(today);
  const halls = (menu ?? todaysMenu)?.halls ?? [];
  const chosenId = useDiningChoices((choices) => choices.hallId);
  const hall = halls.find(({ id }) => id === chosenId) ?? halls[0];
  const hallId = hall?.id;

  const todaysHours = todaysMenu?.halls.find(({ id }) => id === hallId)?.hours ?? [];
  const meal = picked.meal ?? currentMeal(todaysHours, now, timeZone);
  const allDay = useMemo(() => menu?.items.filter((dish) => dish.hallId === hallId) ?? [], [menu, hallId]);
  const dishes = useMemo(() => allDay.filter((dish) => dish.meal === meal), [allDay, meal]);

  const key = [hallId, date, meal].join();
  return { key, now, timeZone, today, date, meal, pick, loaded: Boolean(menu), halls, hall, allDay, dishes };
}

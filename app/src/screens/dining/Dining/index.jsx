import { useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { MEALS } from "../../../../../domain/meals";
import { arrangeMeal, MENU_DISCLAIMER, staleAge } from "../../../../../domain/menu";
import { Banner, Button, LoadState, Screen, SegmentedTabs } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import FiltersSheet from "../FiltersSheet";
import PlateSheet from "../PlateSheet";
import { refreshDayThenWeek, useDiningChoices } from "../store";
import DateStrip from "./DateStrip";
import FilterChips from "./FilterChips";
import HallBar from "./HallBar";
import NothingServed from "./NothingServed";
import Stations from "./Stations";
import useStyles from "./styles";
import { useRowLimit } from "./useRowLimit";
import { useSitting } from "./useSitting";

const MEAL_TABS = MEALS.map(({ id, label }) => ({ value: id, label }));

export default function Dining() {
  const styles = useStyles();
  const sitting = useSitting();
  const { now, today, date, meal, hall, dishes, pick } = sitting;
  const status = useRefresh(() => refreshDayThenWeek(date), { key: date });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const filters = useDiningChoices(useShallow(({ diets, calories, avoid }) => ({ diets, calories, avoid })));
  const arranged = useMemo(() => arrangeMeal(dishes, filters), [dishes, filters]);
  const { rowLimit, onScroll } = useRowLimit(arranged);

  const isServed = dishes.length > 0;
  const age = isServed && staleAge(dishes[0].fetchedAt, now);
  const sittingKey = [hall?.id, date, meal].join();
  const plateSheet = `plate for ${sittingKey}`;

  function buildPlate() {
    // Picking the meal stops the clock from moving on to the next one under the open sheet.
    pick({ meal });
    setOpenSheet(plateSheet);
  }

  return (
    <Screen
      title="Dining"
      status={status}
      onScroll={onScroll}
      contentStyle={styles.content}
      footer={isServed && <Button label="Build a plate" icon="restaurant-outline" onPress={buildPlate} />}
    >
      <HallBar sitting={sitting} />
      <DateStrip date={date} today={today} pick={pick} />
      <SegmentedTabs label="Meal" options={MEAL_TABS} value={meal} onChange={(choice) => pick({ meal: choice })} />
      <FilterChips onOpenFilters={() => setOpenSheet("filters")} />
      {isServed ? (
        <>
          <Banner tone="warning" message={MENU_DISCLAIMER} />
          <Banner tone="neutral" icon="time-outline" message={age && `This menu was last updated ${age} ago.`} />
          <Stations arranged={arranged} rowLimit={rowLimit} sittingKey={sittingKey} />
          {openSheet === plateSheet && <PlateSheet sitting={sitting} onClose={closeSheet} />}
        </>
      ) : (
        <LoadState status={sitting.loaded ? undefined : status}>
          <NothingServed sitting={sitting} />
        </LoadState>
      )}
      <FiltersSheet visible={openSheet === "filters"} shownCount={arranged.shownCount} onClose={closeSheet} />
    </Screen>
  );
}

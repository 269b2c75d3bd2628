import { View } from "react-native";
import { MEALS } from "../../../../../domain/meals";
import { MENU_DISCLAIMER, staleAge } from "../../../../../domain/menu";
import { Banner, LoadState, Screen, SegmentedTabs } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshDayThenWeek } from "../store";
import DateStrip from "./DateStrip";
import FilterChips from "./FilterChips";
import HallBar from "./HallBar";
import NothingServed from "./NothingServed";
import PlateButton from "./PlateButton";
import Stations from "./Stations";
import useStyles from "./styles";
import { useScrollDepth } from "./rowLimit";
import { useSitting } from "./useSitting";

const MEAL_TABS = MEALS.map(({ id, label }) => ({ value: id, label }));

export default function Dining() {
  const styles = useStyles();
  const sitting = useSitting();
  const { now, today, date, meal, dishes, pick } = sitting;
  const status = useRefresh(() => refreshDayThenWeek(date), { key: date });
  const { depth, onScroll } = useScrollDepth();

  const isServed = dishes.length > 0;
  const age = isServed && staleAge(dishes[0].fetchedAt, now);

  return (
    <Screen
      title="Dining"
      status={status}
      onScroll={onScroll}
      contentStyle={styles.content}
      footer={isServed && <PlateButton sitting={sitting} />}
    >
      <View style={styles.pair}>
        <HallBar sitting={sitting} />
        <DateStrip date={date} today={today} pick={pick} />
      </View>
      <View style={styles.pair}>
        <View style={styles.meals}>
          <SegmentedTabs label="Meal" options={MEAL_TABS} value={meal} onChange={(choice) => pick({ meal: choice })} />
        </View>
        <FilterChips dishes={dishes} />
      </View>
      {isServed ? (
        <>
          <Banner tone="warning" message={MENU_DISCLAIMER} />
          <Banner tone="neutral" icon="time-outline" message={age && `This menu was last updated ${age} ago.`} />
          <Stations dishes={dishes} depth={depth} sittingKey={sitting.key} />
        </>
      ) : (
        <LoadState status={sitting.loaded ? undefined : status}>
          <NothingServed sitting={sitting} />
        </LoadState>
      )}
    </Screen>
  );
}

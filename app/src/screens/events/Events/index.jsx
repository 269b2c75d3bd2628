import { useScrollToTop } from "@react-navigation/native";
import { memo, useCallback, useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Button, Chip, ChipRow, EmptyState, Group, List, Row, Screen } from "../../../components";
import { requireAccount } from "../../../session";
import { useTheme } from "../../../theme";
import { navigate } from "../../../utils/navigation";
import { useReducedMotion } from "../../../utils/useReducedMotion";
import { useRefresh } from "../../../utils/useRefresh";
import { clearFilters, hasFilters, showAllFreeFood, togglePick, useFilters } from "../state/filters";
import { openSubmission, refreshEvents } from "../store";
import { useClock } from "../useClock";
import AgendaRow from "./AgendaRow";
import EventCalendar from "./EventCalendar";
import FilterBar, { QuickPicks } from "./FilterBar";
import useStyles from "./styles";
import { useAgenda } from "./useAgenda";

// Enough of the chosen day to show its heading and the top of its first event.
const DAY_PEEK = 100;

const SUBMIT = <Button icon="add" label="Submit an event" onPress={openSubmission} />;

const openSaved = () => requireAccount(() => navigate("SavedEvents"), "Sign in to see your saved events.");

function NothingListed({ filtered, oneDay }) {
  if (filtered) {
    return (
      <EmptyState
        icon="search-outline"
        title="No events match"
        message={oneDay ? "Try another day or fewer filters." : "Try another word or fewer filters."}
        action={{ label: "Clear filters", onPress: clearFilters }}
      />
    );
  }
  return oneDay ? (
    <EmptyState icon="calendar-clear-outline" title="Nothing on this day" message="Days with a dot have events." />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="No upcoming events"
      message="Know of one? Submit it for others to see."
    />
  );
}

const Agenda = memo(function Agenda({ filters }) {
  const styles = useStyles();
  const clock = useClock();
  const status = useRefresh(refreshEvents);
  const { columns, cramped } = useTheme();
  const list = useRef(null);
  const heights = useRef({ list: 0, header: 0 });
  const [view, setView] = useState("list");
  const [chosenDate, setChosenDate] = useState(clock.today);
  const date = view === "calendar" ? (chosenDate > clock.today ? chosenDate : clock.today) : undefined;
  const { rows, listMore, moreWithFood, loaded, matching, toggleFold } = useAgenda(filters, clock, date);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, view]);

  const changeView = useCallback((next) => {
    // On the calendar, the chosen day takes the place of Tonight and This weekend.
    togglePick(null);
    setView(next);
  }, []);
  const renderRow = useCallback(
    ({ item }) => <AgendaRow row={item} clock={clock} onToggleFold={toggleFold} />,
    [clock, toggleFold],
  );

  function chooseDate(chosen) {
    setChosenDate(chosen);
    // On a small phone the month fills the screen, and a tap would seem to do nothing.
    const offset = heights.current.header + DAY_PEEK - heights.current.list;
    if (offset > 0) list.current.scrollToOffset({ offset, animated: !useReducedMotion.getState() });
  }

  const calendar = date && <EventCalendar entries={matching} today={clock.today} value={date} onChange={chooseDate} />;
  const sideBySide = Boolean(date) && columns > 1;
  const filterBar = <FilterBar view={view} onViewChange={changeView} />;

  const header = (
    <View style={styles.header} onLayout={({ nativeEvent }) => (heights.current.header = nativeEvent.layout.height)}>
      {cramped && filterBar}
      {date ? (
        !sideBySide && calendar
      ) : (
        <ChipRow label="Quick picks" style={styles.picks}>
          <QuickPicks />
          <Chip label="Saved" accessibilityLabel="Saved events" icon="bookmark-outline" onPress={openSaved} />
        </ChipRow>
      )}
      {moreWithFood > 0 && (
        <Group>
          <Row
            icon="pizza-outline"
            title={`Show ${moreWithFood} more with free food`}
            endIcon="add"
            onPress={showAllFreeFood}
          />
        </Group>
      )}
    </View>
  );

  return (
    <Screen title="Events" scroll={false} toolbar={!cramped && filterBar} footer={SUBMIT}>
      <View style={[styles.pane, sideBySide && styles.sideBySide]}>
        {sideBySide && (
          <ScrollView style={styles.pane} contentContainerStyle={styles.month}>
            {calendar}
          </ScrollView>
        )}
        <View style={styles.pane} onLayout={({ nativeEvent }) => (heights.current.list = nativeEvent.layout.height)}>
          <List
            ref={list}
            status={loaded ? { ...status, loading: false, error: null } : status}
            data={rows}
            renderItem={renderRow}
            ListHeaderComponent={header}
            empty={<NothingListed filtered={hasFilters(filters)} oneDay={Boolean(date)} />}
            onEndReached={listMore}
            initialNumToRender={7}
            maxToRenderPerBatch={4}
            updateCellsBatchingPeriod={16}
            windowSize={7}
          />
        </View>
      </View>
    </Screen>
  );
});

// A chip or a letter is drawn first, and the list follows.
export default function Events() {
  return <Agenda filters={useDeferredValue(useFilters())} />;
}

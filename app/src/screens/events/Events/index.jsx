import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button, Chip, ChipRow, EmptyState, Group, List, Row, Screen } from "../../../components";
import { requireAccount } from "../../../session";
import { navigate } from "../../../utils/navigation";
import { useRefresh } from "../../../utils/useRefresh";
import { clearFilters, hasFilters, showAllFreeFood, togglePick } from "../state/filters";
import { openSubmission, refreshEvents } from "../store";
import { useClock } from "../useClock";
import AgendaRow from "./AgendaRow";
import EventCalendar from "./EventCalendar";
import FilterBar, { QuickPicks } from "./FilterBar";
import useStyles from "./styles";
import { useAgenda } from "./useAgenda";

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
    <EmptyState icon="calendar-outline" title="No upcoming events" message="Know of one? Submit it below." />
  );
}

export default function Events() {
  const styles = useStyles();
  const clock = useClock();
  const status = useRefresh(refreshEvents);
  const list = useRef(null);
  const [view, setView] = useState("list");
  const [chosenDate, setChosenDate] = useState(clock.today);
  const date = view === "calendar" ? (chosenDate > clock.today ? chosenDate : clock.today) : undefined;
  const { rows, moreWithFood, loaded, filters, matching, toggleFold } = useAgenda(clock, date);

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

  const header = (
    <View style={styles.header}>
      {date ? (
        <EventCalendar entries={matching} today={clock.today} value={date} onChange={setChosenDate} />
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
    <Screen
      title="Events"
      scroll={false}
      toolbar={<FilterBar view={view} onViewChange={changeView} />}
      footer={<Button icon="add" label="Submit an event" onPress={openSubmission} />}
    >
      <List
        ref={list}
        status={loaded ? { ...status, loading: false, error: null } : status}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        empty={<NothingListed filtered={hasFilters(filters)} oneDay={Boolean(date)} />}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        updateCellsBatchingPeriod={16}
        windowSize={7}
      />
    </Screen>
  );
}

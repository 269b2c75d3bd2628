import { useDeferredValue, useMemo, useState } from "react";
import { dishKey } from "../../../../../domain/dishName";
import { SEARCH_MAX_LENGTH, searchItems, searchWords } from "../../../../../domain/search";
import { EmptyState, List, Screen, SearchField, SectionTitle } from "../../../components";
import { useTheme } from "../../../theme";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshWeek, useDiningChoices, useToday, useWeek } from "../store";
import Result from "./Result";
import useStyles from "./styles";

/** Searches every hall's dishes for the week. Until something is typed it lists the favorites. */
export default function DishSearch() {
  const styles = useStyles();
  const { columns } = useTheme();
  const today = useToday();
  const { servings, hallName } = useWeek(today);
  const favorites = useDiningChoices((choices) => choices.favorites);
  const status = useRefresh(refreshWeek, { key: today });
  const [text, setText] = useState("");
  const typed = useDeferredValue(text.trim());

  const dishes = useMemo(
    () => [...servings.values()].map(([{ name }]) => ({ name, words: searchWords(name) })),
    [servings],
  );
  const found = useMemo(
    () => searchItems(dishes, typed, ({ words }) => words).map(({ name }) => name),
    [dishes, typed],
  );
  const names = typed ? found : favorites;
  const isWaiting = servings.size === 0 && (status.loading || status.error);

  const empty = typed ? (
    <EmptyState
      icon="search-outline"
      title="No dishes match"
      message="No hall lists it in the next seven days."
      action={{ label: "Start over", onPress: () => setText("") }}
    />
  ) : (
    <EmptyState
      icon="heart-outline"
      title="No favorites yet"
      message="Find a dish and tap its heart. Home tells you on the days it’s served."
    />
  );

  return (
    <Screen
      title="Find a dish"
      scroll={false}
      toolbar={
        <SearchField
          label="Search this week’s dishes"
          autoFocus={favorites.length === 0}
          maxLength={SEARCH_MAX_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <List
        // With a saved week on screen, an empty result is an answer and not a failure to load.
        status={isWaiting ? status : { ...status, loading: false, error: null }}
        data={isWaiting ? [] : names}
        columns={columns}
        keyExtractor={dishKey}
        initialNumToRender={8}
        updateCellsBatchingPeriod={16}
        windowSize={9}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          names.length > 0 && <SectionTitle title={typed ? "This week" : "Your favorites"} style={styles.heading} />
        }
        renderItem={({ item: name }) => (
          <Result name={name} servings={servings.get(dishKey(name))} today={today} hallName={hallName} />
        )}
        empty={empty}
      />
    </Screen>
  );
}

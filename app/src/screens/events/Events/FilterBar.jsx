import { memo } from "react";
import { View } from "react-native";
import { EVENT_CATEGORIES, EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { QUICK_PICKS } from "../../../../../domain/events";
import { SEARCH_MAX_LENGTH } from "../../../../../domain/search";
import { Chip, ChipRow, SearchField, SegmentedTabs } from "../../../components";
import { setQuery, toggleCategory, togglePick, useFilters } from "../state/filters";
import useStyles from "./styles";

const VIEWS = [
  { value: "list", label: "List", icon: "list-outline" },
  { value: "calendar", label: "Calendar", icon: "calendar-outline" },
];
const PICK_ICONS = { tonight: "moon-outline", weekend: "sunny-outline" };

// Each control reads only its own part of the filters, so that a keystroke redraws no chip.
function Search({ style }) {
  const query = useFilters((filters) => filters.query);
  return (
    <SearchField
      label="Search events"
      value={query}
      onChangeText={setQuery}
      maxLength={SEARCH_MAX_LENGTH}
      style={style}
    />
  );
}

function PickChip({ pick }) {
  const selected = useFilters((filters) => filters.pick === pick);
  return (
    <Chip
      label={QUICK_PICKS[pick].label}
      icon={selected ? undefined : PICK_ICONS[pick]}
      selected={selected}
      onPress={() => togglePick(pick)}
    />
  );
}

function CategoryChip({ category }) {
  const selected = useFilters((filters) => filters.categories.includes(category));
  return <Chip label={EVENT_CATEGORY_LABELS[category]} selected={selected} onPress={() => toggleCategory(category)} />;
}

export const QuickPicks = memo(function QuickPicks() {
  return Object.keys(QUICK_PICKS).map((pick) => <PickChip key={pick} pick={pick} />);
});

function FilterBar({ view, onViewChange }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.searchRow}>
        <Search style={styles.search} />
        <SegmentedTabs label="View" options={VIEWS} value={view} onChange={onViewChange} />
      </View>
      <ChipRow label="Categories">
        {EVENT_CATEGORIES.map((category) => (
          <CategoryChip key={category} category={category} />
        ))}
      </ChipRow>
    </>
  );
}

export default memo(FilterBar);

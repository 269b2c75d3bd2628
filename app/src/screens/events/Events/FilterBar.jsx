import { memo } from "react";
import { EVENT_CATEGORIES, EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { QUICK_PICKS } from "../../../../../domain/events";
import { SEARCH_MAX_LENGTH } from "../../../../../domain/search";
import { Chip, ListFilters, SearchField, SegmentedTabs } from "../../../components";
import { setQuery, toggleCategory, togglePick, useFilters } from "../state/filters";

const VIEWS = [
  { value: "list", label: "List", icon: "list-outline" },
  { value: "calendar", label: "Calendar", icon: "calendar-outline" },
];
const PICK_ICONS = { tonight: "moon-outline", weekend: "sunny-outline" };

// Each control reads only its own part of the filters, so that a keystroke redraws no chip.
function Search() {
  const query = useFilters((filters) => filters.query);
  return <SearchField label="Search events" value={query} onChangeText={setQuery} maxLength={SEARCH_MAX_LENGTH} />;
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
  return (
    <ListFilters
      label="Categories"
      search={<Search />}
      control={<SegmentedTabs label="View" options={VIEWS} value={view} onChange={onViewChange} />}
    >
      {EVENT_CATEGORIES.map((category) => (
        <CategoryChip key={category} category={category} />
      ))}
    </ListFilters>
  );
}

export default memo(FilterBar);

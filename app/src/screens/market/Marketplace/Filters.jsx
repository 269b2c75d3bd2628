import { useState } from "react";
import { LISTING_CATEGORY_LABELS, LISTING_SORT_LABELS } from "../../../../../domain/listings";
import { SEARCH_MAX_LENGTH } from "../../../../../domain/search";
import { Chip, Group, Icon, ListFilters, Row, SearchField, Sheet } from "../../../components";
import { setFilters, useMarket } from "../store";

const SORT_ICONS = { newest: "swap-vertical", price_asc: "arrow-up", price_desc: "arrow-down" };

function SortPicker({ sort }) {
  const [open, setOpen] = useState(false);

  function choose(choice) {
    setOpen(false);
    setFilters({ sort: choice });
  }

  return (
    <>
      <Chip
        icon={SORT_ICONS[sort]}
        label={sort === "newest" ? LISTING_SORT_LABELS.newest : "Price"}
        accessibilityLabel={`Sort: ${LISTING_SORT_LABELS[sort]}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Sort by" onClose={() => setOpen(false)}>
        <Group role="radiogroup" aria-label="Sort by">
          {Object.entries(LISTING_SORT_LABELS).map(([choice, label]) => (
            <Row
              key={choice}
              role="radio"
              aria-checked={choice === sort}
              icon={SORT_ICONS[choice]}
              title={label}
              trailing={choice === sort && <Icon name="checkmark" />}
              endIcon={null}
              onPress={() => choose(choice)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}

export default function Filters() {
  const { q, categories, free, sort } = useMarket((state) => state.filters);
  const toggled = (category) =>
    categories.includes(category) ? categories.filter((other) => other !== category) : [...categories, category];
  const search = (
    <SearchField
      label="Search listings"
      placeholder="Title, course, ISBN"
      maxLength={SEARCH_MAX_LENGTH}
      value={q}
      onChangeText={(text) => setFilters({ q: text })}
    />
  );

  return (
    <ListFilters label="Filters" search={search} control={<SortPicker sort={sort} />}>
      <Chip label="Free" selected={free} onPress={() => setFilters({ free: !free })} />
      {Object.entries(LISTING_CATEGORY_LABELS).map(([category, label]) => (
        <Chip
          key={category}
          label={label}
          selected={categories.includes(category)}
          onPress={() => setFilters({ categories: toggled(category) })}
        />
      ))}
    </ListFilters>
  );
}

import { LISTING_CATEGORY_LABELS, MAX_NEW_MATCHES } from "../../../../../domain/listings";
import { AccentCard, EmptyState, IconButton, IconTile, List, Pill, Screen, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { openTab } from "../../../utils/navigation";
import { toast, toastError } from "../../../utils/toast";
import { useRefresh } from "../../../utils/useRefresh";
import { applySavedSearch, loadSavedSearches, removeSavedSearch, saveSearch } from "../savedSearchActions";
import { useMarket } from "../store";
import useStyles from "./styles";

const openMarketplace = () => openTab("Marketplace");

const nameOf = ({ q, categories, free }) =>
  [q && `“${q}”`, free && "Free", ...categories.map((category) => LISTING_CATEGORY_LABELS[category])]
    .filter(Boolean)
    .join(" · ");

async function remove(search) {
  await removeSavedSearch(search.id);
  toast("Search removed.", { action: { label: "Undo", onPress: () => saveSearch(search).catch(toastError) } });
}

function SavedSearch({ search }) {
  const styles = useStyles();
  const name = nameOf(search);
  const { newCount } = search;
  return (
    <AccentCard
      leading={<IconTile icon="search-outline" />}
      trailing={
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={`Remove ${name}`}
          onPress={() => remove(search).catch(toastError)}
          style={styles.remove}
        />
      }
      onPress={() => applySavedSearch(search).then(openMarketplace)}
    >
      <Text variant="heading">{name}</Text>
      {newCount > 0 ? (
        <Pill tone="success" label={`${newCount}${newCount === MAX_NEW_MATCHES ? "+" : ""} new`} style={styles.count} />
      ) : (
        <Text variant="caption">No new matches</Text>
      )}
    </AccentCard>
  );
}

export default function SavedSearches() {
  const { columns } = useTheme();
  const status = useRefresh(loadSavedSearches);
  const searches = useMarket((state) => state.savedSearches);
  return (
    <Screen title="Saved searches" scroll={false}>
      <List
        status={status}
        data={searches}
        columns={columns}
        renderItem={({ item }) => <SavedSearch search={item} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No saved searches"
            message="Search the marketplace and tap “Save this search” to keep count of new matches."
            action={{ label: "Go to Marketplace", onPress: openMarketplace }}
          />
        }
      />
    </Screen>
  );
}

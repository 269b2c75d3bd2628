import { View } from "react-native";
import { DAYS_UNTIL_STALE, narrowsListings } from "../../../../../domain/listings";
import { Badge, Banner, Icon, Text, Touchable } from "../../../components";
import { requireAccount, useUser } from "../../../session";
import { navigate } from "../../../utils/navigation";
import { toast, toastError } from "../../../utils/toast";
import { useRefresh } from "../../../utils/useRefresh";
import { loadSavedSearches, saveSearch, useIsSaved } from "../savedSearchActions";
import { loadMyListings, useMarket } from "../store";
import useStyles from "./styles";

const openSavedSearches = () => navigate("SavedSearches");
const openMyListings = () => navigate("MyListings");

const offerToSave = (filters) =>
  requireAccount(
    () => saveSearch(filters).then(() => toast("Search saved. We’ll count new matches for you."), toastError),
    "Sign in to save searches.",
  );

function Shortcut({ icon, label, count, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={count ? `${label}, ${count} new` : label} onPress={onPress} style={styles.shortcut}>
      <Icon grows name={icon} size={17} />
      <Text variant="strong" color="action">
        {label}
      </Text>
      <Badge count={count} />
    </Touchable>
  );
}

/** Above the grid: the ways to a student's saved searches and own listings, and any question about those. */
export default function Shortcuts({ filters }) {
  const styles = useStyles();
  const userId = useUser()?.id;
  const canSave = !useIsSaved(filters) && narrowsListings(filters);
  const newMatches = useMarket(({ savedSearches }) => savedSearches.reduce((sum, { newCount }) => sum + newCount, 0));
  const staleCount = useMarket(({ mine }) => mine.filter(({ stale }) => stale).length);

  useRefresh(loadSavedSearches, { enabled: Boolean(userId) });
  // The grid shows its own failure, and the question can wait for the next try.
  useRefresh(loadMyListings, { enabled: Boolean(userId) });

  if (!userId && !canSave) return null;
  return (
    <>
      <View style={styles.shortcuts}>
        {canSave ? (
          <Shortcut icon="bookmark-outline" label="Save this search" onPress={() => offerToSave(filters)} />
        ) : (
          <Shortcut icon="bookmark" label="Saved searches" count={newMatches} onPress={openSavedSearches} />
        )}
        {userId ? <Shortcut icon="pricetag-outline" label="My listings" onPress={openMyListings} /> : null}
      </View>
      {staleCount > 0 && !narrowsListings(filters) && (
        <Banner
          icon="help-circle-outline"
          title="Still for sale?"
          message={`${staleCount} of your listings ${staleCount === 1 ? "is" : "are"} over ${DAYS_UNTIL_STALE} days old.`}
          action={{ label: "Review", onPress: openMyListings }}
          style={styles.question}
        />
      )}
    </>
  );
}

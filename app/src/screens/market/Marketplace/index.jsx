import { useScrollToTop } from "@react-navigation/native";
import { memo, useDeferredValue, useEffect, useRef } from "react";
import { narrowsListings } from "../../../../../domain/listings";
import { Button, EmptyState, Screen } from "../../../components";
import { requireAccount } from "../../../session";
import { useTheme } from "../../../theme";
import ListingGrid from "../ListingGrid";
import { clearFilters, useMarket } from "../store";
import { useListings } from "../useListings";
import Filters from "./Filters";
import Shortcuts from "./Shortcuts";

const FILTERS = <Filters />;

const NO_MATCH = (
  <EmptyState
    icon="search-outline"
    title="No listings match"
    message="Try other words, or save this search to see when one turns up."
    action={{ label: "Clear filters", onPress: clearFilters }}
  />
);

const NOTHING_LISTED = (
  <EmptyState
    icon="pricetags-outline"
    title="Nothing for sale yet"
    message="Be the first to pass on something that you no longer need."
  />
);

const Grid = memo(function Grid({ filters }) {
  const listings = useListings(filters);
  const { cramped } = useTheme();
  const grid = useRef(null);

  useScrollToTop(grid);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <ListingGrid
      ref={grid}
      status={listings}
      header={
        <>
          {cramped && FILTERS}
          <Shortcuts filters={filters} />
        </>
      }
      empty={narrowsListings(filters) ? NO_MATCH : NOTHING_LISTED}
    />
  );
});

// A chip or a letter is drawn first, and the grid follows.
function Results() {
  return <Grid filters={useDeferredValue(useMarket((state) => state.filters))} />;
}

export default function Marketplace({ navigation }) {
  const { cramped } = useTheme();
  const sell = () => requireAccount(() => navigation.navigate("ListingForm"), "Sign in to sell something.");
  return (
    <Screen
      title="Marketplace"
      scroll={false}
      toolbar={!cramped && FILTERS}
      footer={<Button label="Sell" icon="camera-outline" onPress={sell} />}
    >
      <Results />
    </Screen>
  );
}

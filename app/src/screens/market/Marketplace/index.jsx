import { useScrollToTop } from "@react-navigation/native";
import { useDeferredValue, useEffect, useRef } from "react";
import { narrowsListings } from "../../../../../domain/listings";
import { Button, EmptyState, Screen } from "../../../components";
import { requireAccount } from "../../../session";
import ListingGrid from "../ListingGrid";
import { clearFilters, useMarket } from "../store";
import { useListings } from "../useListings";
import Filters from "./Filters";
import Shortcuts from "./Shortcuts";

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

export default function Marketplace({ navigation }) {
  const filters = useMarket((state) => state.filters);
  const listings = useListings(useDeferredValue(filters));
  const grid = useRef(null);
  const sell = () => requireAccount(() => navigation.navigate("ListingForm"), "Sign in to sell something.");

  useScrollToTop(grid);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <Screen
      title="Marketplace"
      scroll={false}
      toolbar={<Filters filters={filters} />}
      footer={<Button label="Sell" icon="camera-outline" onPress={sell} />}
    >
      <ListingGrid
        ref={grid}
        status={listings}
        header={<Shortcuts filters={filters} />}
        empty={narrowsListings(filters) ? NO_MATCH : NOTHING_LISTED}
      />
    </Screen>
  );
}

import { create } from "zustand";

const NO_FILTERS = { query: "", categories: [], pick: null, allFreeFood: false };

/** `allFreeFood` adds the events that offer food but belong to another category. */
export const useFilters = create(() => NO_FILTERS);

export const hasFilters = ({ query, categories, pick }) => Boolean(query.trim() || categories.length > 0 || pick);

export const clearFilters = () => useFilters.setState(NO_FILTERS);

export const setQuery = (query) => useFilters.setState({ query });

export const togglePick = (pick) => useFilters.setState((state) => ({ pick: state.pick === pick ? null : pick }));

export const showAllFreeFood = () => useFilters.setState({ allFreeFood: true });

export const toggleCategory = (category) =>
  useFilters.setState(({ categories, allFreeFood }) => ({
    categories: categories.includes(category)
      ? categories.filter((other) => other !== category)
      : [...categories, category],
    allFreeFood: allFreeFood && category !== "free_food",
  }));

import { create } from "zustand";

export const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open until the function that it gives back is called. */
export function countAsOpen() {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

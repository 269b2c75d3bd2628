import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { create } from "zustand";

export const useIconFont = create(() => false);

/** Text does not wait for icons, and the app stays usable if they never come. */
export const loadIconFont = () =>
  loadAsync(Ionicons.font).then(
    () => useIconFont.setState(true),
    () => {},
  );

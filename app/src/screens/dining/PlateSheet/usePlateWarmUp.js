import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { suggestPlate } from "../../../../../domain/plate";
import { useDiningChoices } from "../store";

const PAUSE_MS = 400;

let isWarm = false;

function warmUp(dishes) {
  isWarm = true;
  const { goal, diets, avoid } = useDiningChoices.getState();
  suggestPlate(dishes, goal, { diets, avoid });
}

/** The first plate after a launch takes many times as long as the next, so one is built while the menu is being read. */
export function usePlateWarmUp(dishes) {
  useFocusEffect(
    useCallback(() => {
      if (isWarm) return undefined;
      const timer = setTimeout(() => warmUp(dishes), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [dishes]),
  );
}

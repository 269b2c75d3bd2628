import { useMemo, useState } from "react";
import { suggestPlate } from "../../../../../domain/plate";
import { choose, useDiningChoices } from "../store";

const PLATES_REMEMBERED = 30;

const firstDraw = () => ({ seed: Math.random(), keptIds: [], except: [] });

/** Gives `draw => plate`, which searches once for each draw. */
function platesFrom(dishes, goal, limits) {
  const plates = new WeakMap();
  return (draw) => {
    const { seed, except, keptIds } = draw;
    const keep = dishes.filter(({ id }) => keptIds.includes(id));
    if (!plates.has(draw)) plates.set(draw, suggestPlate(dishes, goal, { seed, except, keep, ...limits }));
    return plates.get(draw);
  };
}

/** The plate for the chosen goal, diets and allergens, with the means to keep dishes and shuffle the rest. */
export function usePlate(dishes) {
  const { goal, diets, avoid } = useDiningChoices();
  // The plate is worked out from the draw, so a menu that changes under the sheet never leaves an old dish on it.
  const [draw, setDraw] = useState(firstDraw);
  const [keptIds, setKeptIds] = useState([]);
  const [isOnlyPlate, setIsOnlyPlate] = useState(false);

  const plateFor = useMemo(() => platesFrom(dishes, goal, { diets, avoid }), [dishes, goal, diets, avoid]);
  const plate = useMemo(() => plateFor(draw) ?? plateFor({ ...draw, keptIds: [], except: [] }), [plateFor, draw]);

  function shuffle() {
    const seen = [...draw.except, plate].slice(-PLATES_REMEMBERED);
    // Once every plate has been seen, go round again.
    const next = [seen, [plate]].map((except) => ({ seed: draw.seed + 1, keptIds, except })).find(plateFor);
    if (next) setDraw(next);
    setIsOnlyPlate(!next);
  }

  function toggleKept(id) {
    setKeptIds(keptIds.includes(id) ? keptIds.filter((kept) => kept !== id) : [...keptIds, id]);
    setIsOnlyPlate(false);
  }

  function chooseGoal(id) {
    choose({ goal: id });
    setDraw(firstDraw());
    setKeptIds([]);
    setIsOnlyPlate(false);
  }

  return { goal, plate, keptIds, isOnlyPlate, shuffle, toggleKept, chooseGoal };
}

import { startTransition, useState } from "react";
import { Button } from "../../../components";
import PlateSheet from "../PlateSheet";
import { usePlateWarmUp } from "../PlateSheet/usePlateWarmUp";

export default function PlateButton({ sitting }) {
  const { key, meal, dishes, pick } = sitting;
  const [openFor, setOpenFor] = useState(null);
  usePlateWarmUp(dishes);

  function open() {
    setOpenFor(key);
    // Picking the meal stops the clock from moving on to the next one under the open sheet.
    startTransition(() => pick({ meal }));
  }

  return (
    <>
      <Button label="Build a plate" icon="restaurant-outline" onPress={open} />
      {openFor === key && <PlateSheet sitting={sitting} onClose={() => setOpenFor(null)} />}
    </>
  );
}

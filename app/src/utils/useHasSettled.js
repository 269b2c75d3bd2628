import { useEffect, useState } from "react";

/** False from a change of `value` until it has stayed the same for `milliseconds`, as when typing pauses. */
export function useHasSettled(value, milliseconds) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), milliseconds);
    return () => clearTimeout(timer);
  }, [value, milliseconds]);
  return settled === value;
}

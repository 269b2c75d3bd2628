import { useEffect, useState } from "react";

// A browser can forbid storage, and signing in must work all the same.
function ifAllowed(access) {
  try {
    return access(sessionStorage);
  } catch {
    return null;
  }
}

/** State that lasts until its screen is left. A phone's browser may reload the page while the student is in their mail. */
export function useReloadProofState(name, initial) {
  const key = `belltower.${name}`;
  const [value, setValue] = useState(() => ifAllowed((storage) => JSON.parse(storage.getItem(key))) ?? initial);
  useEffect(() => {
    ifAllowed((storage) => storage.setItem(key, JSON.stringify(value)));
    return () => void ifAllowed((storage) => storage.removeItem(key));
  }, [key, value]);
  return [value, setValue];
}

import { createContext } from "react";

/** Inside the tabs, their header buttons as `{ left, right }`; elsewhere null. */
export const TabFrame = createContext(null);

import { useState } from "react";

// Only a browser reloads a screen.
export const useReloadProofState = (name, initial) => useState(initial);

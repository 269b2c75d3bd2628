/** Browsers do this themselves. */
export function revealFocusedField() {}

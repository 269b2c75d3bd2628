/** A phone's navigator returns focus by itself; only the web twin has work to do. */
export function useKeyboardPlace() {}

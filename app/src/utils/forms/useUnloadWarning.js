/** A phone gives an app no say in being closed; only the web twin has work to do. */
export function useUnloadWarning() {}

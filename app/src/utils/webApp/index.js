/** A phone app is installed and updated by its store; only the web twin has work to do. */
export function startWebApp() {}

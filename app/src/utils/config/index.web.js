// One web build serves any campus: it calls the origin that served it and learns the rest from there.
export const serverUrl = window.location.origin;

export const builtInCampus = null;

export const nameOf = (person) => person?.displayName ?? "Deleted user";

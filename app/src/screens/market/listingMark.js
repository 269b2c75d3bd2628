const MARKS = { sold: "Sold", hidden: "Hidden" };

/** The word that a listing is badged with, if any. */
export const markOf = ({ status, reserved }) => MARKS[status] ?? (reserved ? "Reserved" : null);

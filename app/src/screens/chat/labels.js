export const subjectOf = ({ listing }) => listing?.title ?? "Listing no longer available";

/** The props of the Pill that a thread's listing wears, if any. */
export function markOf({ listing }) {
  if (listing?.status === "hidden") return { label: "Hidden", tone: "danger" };
  if (listing?.status === "sold") return { label: "Sold", tone: "neutral" };
  return listing?.reserved ? { label: "Reserved", tone: "warning" } : null;
}

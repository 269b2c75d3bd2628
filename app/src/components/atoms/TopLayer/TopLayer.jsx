/** On a phone, what is drawn last is already above the sheets. */
export default function TopLayer({ children }) {
  return children;
}

/** Only the web has a Tab key to spare the long way through a list. */
export default function Skippable({ children }) {
  return children;
}

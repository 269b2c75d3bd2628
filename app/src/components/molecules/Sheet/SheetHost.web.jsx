/** The web's sheets need no host. */
export default function SheetHost({ children }) {
  return children;
}

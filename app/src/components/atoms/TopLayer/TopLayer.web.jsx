import { createPortal } from "react-dom";

const ABOVE_MODALS = { position: "fixed", inset: 0, zIndex: 10_000, pointerEvents: "none" };

/** Draws above open sheets and dialogs, and has screen readers announce what appears in it. */
export default function TopLayer({ children }) {
  return createPortal(
    <div aria-live="polite" style={ABOVE_MODALS}>
      {children}
    </div>,
    document.body,
  );
}

import { TextInput } from "react-native";

// Enough to show the hint or error under the field.
const MARGIN = 32;

/** After the keyboard has made a scroll view shorter, scrolls on until the field being typed in is in view again. */
export function revealFocusedField(scrollView, content, { offset, height }) {
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (x, top, width, fieldHeight) => {
    const needed = Math.min(top, top + fieldHeight + MARGIN - height);
    if (needed > offset) scrollView.scrollTo({ y: needed });
  });
}

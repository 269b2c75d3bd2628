import { useRef, useState } from "react";
import { View } from "react-native";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/** Lets the Tab key pass over hundreds of cards to the main action and the tabs. The link shows only while focused. */
export default function Skippable({ children }) {
  const styles = useStyles();
  const end = useRef(null);
  const [focused, setFocused] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => end.current.focus()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.skip, !focused && styles.offScreen]}
      >
        <Text variant="strong" color="action">
          Skip to the bottom
        </Text>
      </Touchable>
      {children}
      <View ref={end} tabIndex={-1} />
    </>
  );
}

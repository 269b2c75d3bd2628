import { useIsFocused } from "@react-navigation/native";
import { startTransition, useEffect, useState } from "react";
import { View } from "react-native";
import useStyles from "./styles";

/** A tab's frame. One that is mounted ahead of its first visit is built in slices, so that it holds up no tap. */
export default function Scene({ children }) {
  const styles = useStyles();
  const focused = useIsFocused();
  const [built, setBuilt] = useState(focused);
  if (focused && !built) setBuilt(true);
  useEffect(() => startTransition(() => setBuilt(true)), []);

  return <View style={[styles.scene, !focused && styles.behind]}>{built && children}</View>;
}

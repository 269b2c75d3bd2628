import Ionicons from "@expo/vector-icons/Ionicons";
import * as SystemUI from "expo-system-ui";
import { useEffect, useMemo } from "react";
import { Dimensions, useColorScheme, useWindowDimensions } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "../utils/useReducedMotion";
import { createTheme } from "./createTheme";
import { ThemeContext } from "./index";
import { paperTheme } from "./libraryThemes";

const paperSettings = {
  icon: ({ name, color, size }) => <Ionicons aria-hidden name={name} color={color} size={size} />,
};

export default function ThemeProvider({ children }) {
  const dark = useColorScheme() === "dark";
  const reducedMotion = useReducedMotion();
  const { width, fontScale } = useWindowDimensions();
  const display = Dimensions.get("screen");
  const shortSide = Math.min(display.width, display.height);

  const theme = useMemo(() => createTheme({ dark, width, shortSide, fontScale }), [dark, width, shortSide, fontScale]);
  const paper = useMemo(() => paperTheme(theme, reducedMotion), [theme, reducedMotion]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.page);
  }, [theme.colors.page]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

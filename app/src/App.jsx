import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Navigation from "./navigation";
import Crash from "./screens/campus/Crash";
import { restoreSession } from "./session";
import ThemeProvider from "./theme/ThemeProvider";
import { watchConnectivity } from "./utils/connectivity";
import { startWebApp } from "./utils/webApp";

SplashScreen.preventAutoHideAsync();
startWebApp();

export default function App() {
  const [restored, setRestored] = useState(false);
  // Only starts the download: text does not wait for icons.
  useFonts(Ionicons.font);

  useEffect(() => watchConnectivity(), []);
  useEffect(() => {
    restoreSession().finally(() => {
      setRestored(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={Crash}>{restored && <Navigation />}</ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

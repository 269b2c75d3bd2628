import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { loadIconFont } from "./components/atoms/Icon/iconFont";
import Navigation from "./navigation";
import Crash from "./screens/campus/Crash";
import { restoreSession } from "./session";
import ThemeProvider from "./theme/ThemeProvider";
import { watchConnectivity } from "./utils/connectivity";
import { startWebApp } from "./utils/webApp";

SplashScreen.preventAutoHideAsync();
loadIconFont();
startWebApp();

export default function App() {
  const [restored, setRestored] = useState(false);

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

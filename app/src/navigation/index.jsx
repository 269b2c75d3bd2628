import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { ConfirmDialog, Toast } from "../components";
import SheetHost from "../components/molecules/Sheet/SheetHost";
import { refreshUser } from "../session";
import { useTheme } from "../theme";
import { navigatorTheme } from "../theme/libraryThemes";
import { keepFresh } from "../utils/keepFresh";
import { navigationRef } from "../utils/navigation";
import { useReducedMotion } from "../utils/useReducedMotion";
import { linking } from "./linking";
import NotFound from "./NotFound";
import { componentFor } from "./RouteScreen";
import { areas, screens } from "./routes";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

const documentTitle = { formatter: (options) => (options?.title ? `${options.title} · Belltower` : "Belltower") };

const stackScreens = screens.map((screen) => (
  <Stack.Screen
    key={screen.name}
    name={screen.name}
    component={componentFor(screen)}
    options={{ title: screen.title }}
  />
));

function StartUp({ useStartUp }) {
  useStartUp();
  return null;
}

export default function Navigation() {
  const theme = useTheme();
  const reducedMotion = useReducedMotion();
  const [ready, setReady] = useState(false);
  const colors = useMemo(() => navigatorTheme(theme), [theme]);

  useEffect(() => keepFresh(refreshUser), []);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colors}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: reducedMotion ? "none" : "default" }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {stackScreens}
          <Stack.Screen name="NotFound" component={NotFound} />
        </Stack.Navigator>
      </SheetHost>
      {ready && areas.map(({ useStartUp }, index) => useStartUp && <StartUp key={index} useStartUp={useStartUp} />)}
      <ConfirmDialog />
      <Toast />
    </NavigationContainer>
  );
}

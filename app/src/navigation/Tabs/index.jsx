import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components";
import { TabFrame } from "../../components/molecules/Screen/TabFrame";
import { useTheme } from "../../theme";
import { componentFor } from "../RouteScreen";
import { tabs } from "../routes";
import { MessagesButton, ProfileButton } from "./HeaderButtons";
import Scene from "./Scene";
import useStyles from "./styles";

// Once the first screen has had the phone to itself for this long, the other tabs are built behind it.
const HEAD_START_MS = 1000;

const Tab = createBottomTabNavigator();

const headerButtons = { left: <MessagesButton />, right: <ProfileButton /> };

const optionsFor = ({ name, icon }) => ({
  title: name,
  tabBarAccessibilityLabel: name,
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />,
});

const tabScreens = tabs.map((tab) => (
  <Tab.Screen key={tab.name} name={tab.name} component={componentFor(tab)} options={optionsFor(tab)} />
));

const sceneLayout = ({ children }) => <Scene>{children}</Scene>;

export default function Tabs() {
  const styles = useStyles();
  const { colors, contentWidth, scale, sideways, target, wide } = useTheme();
  const low = sideways && wide;
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [lazy, setLazy] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setLazy(false), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);

  const screenOptions = {
    lazy,
    headerShown: false,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelPosition: low ? "beside-icon" : "below-icon",
    // Five labels cannot grow and still fit; iOS shows a large one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarIconStyle: styles.icon,
    tabBarStyle: {
      height: (low ? target + 1 : scale(58)) + bottom,
      paddingHorizontal: (width - contentWidth) / 2,
    },
  };

  return (
    <TabFrame value={headerButtons}>
      <Tab.Navigator backBehavior="history" screenOptions={screenOptions} screenLayout={sceneLayout}>
        {tabScreens}
      </Tab.Navigator>
    </TabFrame>
  );
}

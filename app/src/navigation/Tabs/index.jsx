import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components";
import { TabFrame } from "../../components/molecules/Screen/TabFrame";
import { useTheme } from "../../theme";
import { componentFor } from "../RouteScreen";
import { tabs } from "../routes";
import { MessagesButton, ProfileButton } from "./HeaderButtons";
import useStyles from "./styles";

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

function Scene({ children }) {
  const styles = useStyles();
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

const sceneLayout = ({ children }) => <Scene>{children}</Scene>;

export default function Tabs() {
  const styles = useStyles();
  const { colors, contentWidth, scale } = useTheme();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelPosition: "below-icon",
    // Five labels cannot grow and still fit; iOS shows a large one on a long press.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarIconStyle: styles.icon,
    tabBarStyle: { height: scale(58) + bottom, paddingHorizontal: (width - contentWidth) / 2 },
  };

  return (
    <TabFrame value={headerButtons}>
      <Tab.Navigator backBehavior="history" screenOptions={screenOptions} screenLayout={sceneLayout}>
        {tabScreens}
      </Tab.Navigator>
    </TabFrame>
  );
}

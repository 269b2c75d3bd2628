import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

/** Opens a screen from outside React, such as from a store or a notification. */
export const navigate = (name, params) => navigationRef.navigate(name, params);

/** Shows a tab, closing any screens above the tabs. */
export const openTab = (name, params) => navigationRef.navigate("Tabs", { screen: name, params }, { pop: true });

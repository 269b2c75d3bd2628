import { NavigationContext, NavigationRouteContext, PreventRemoveContext } from "@react-navigation/native";
import { useContext } from "react";

/** A phone's sheet is drawn outside its screen. This wraps its content so that navigation hooks still find the screen. */
export function useScreenContexts() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const preventRemove = useContext(PreventRemoveContext);

  return function withinScreen(content) {
    return (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <PreventRemoveContext value={preventRemove}>{content}</PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
  };
}

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useOpenSheetCount } from "./openSheets";
import useStyles from "./styles";

export default function SheetHost({ children }) {
  const styles = useStyles();
  // Only iOS heeds a sheet's aria-modal. TalkBack has to be kept from the screens behind it.
  const importance = useOpenSheetCount((count) => (count > 0 ? "no-hide-descendants" : "auto"));
  return (
    <GestureHandlerRootView>
      <BottomSheetModalProvider>
        <View collapsable={false} importantForAccessibility={importance} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}

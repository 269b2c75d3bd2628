import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { InputControl } from "../../atoms/Input/InputControl";
import { countAsOpen } from "./openSheets";
import SheetHeading from "./SheetHeading";
import useStyles, { WIDEST_SHEET } from "./styles";
import { useScreenContexts } from "./useScreenContexts";

const Backdrop = (props) => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
const InertBackdrop = (props) => <Backdrop {...props} pressBehavior="none" />;

function ModalLayer({ children }) {
  return (
    <View aria-modal style={useStyles().layer}>
      {children}
    </View>
  );
}

export default function OpenSheet({ title, guarded = false, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const withinScreen = useScreenContexts();
  const sheet = useRef(null);

  useEffect(() => countAsOpen(), []);
  useEffect(() => {
    Keyboard.dismiss();
    const modal = sheet.current;
    modal.present();
    // Unmounted before its first layout, the library would leave the sheet on screen with no owner to close it.
    return () => modal.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      // The library also reports the slide out that follows unmounting, when the owner already knows.
      onDismiss={() => sheet.current && onClose()}
      accessible={false}
      // Only an upright drag moves the sheet, so that a slider inside it gets the sideways ones.
      activeOffsetY={[-12, 12]}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      containerComponent={ModalLayer}
      enablePanDownToClose={!guarded}
      backdropComponent={guarded ? InertBackdrop : Backdrop}
      backgroundStyle={styles.surface}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, (width - WIDEST_SHEET) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeading title={title} onClose={onClose} />
        <View style={[styles.content, { marginBottom: insets.bottom }]}>
          <InputControl value={BottomSheetTextInput}>
            {withinScreen(children)}
            {withinScreen(footer)}
          </InputControl>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

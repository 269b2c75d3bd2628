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
import SheetHeading from "./SheetHeading";
import useStyles, { WIDEST_SHEET } from "./styles";

const Backdrop = (props) => <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
const InertBackdrop = (props) => <Backdrop {...props} pressBehavior="none" />;

function ModalLayer({ children }) {
  return (
    <View aria-modal style={useStyles().layer}>
      {children}
    </View>
  );
}

function OpenSheet({ title, guarded = false, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.present();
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
            {children}
            {footer}
          </InputControl>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its content, which scrolls when it must.
 * @param {boolean} visible
 * @param {string} title
 * @param {Function} onClose - Called for the close button, the backdrop, a swipe down, Android's Back and Escape
 * @param {boolean} guarded - For when `onClose` may ask first: a swipe or the backdrop cannot slide the sheet away
 * @param {ReactNode} footer - The main action
 */
export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

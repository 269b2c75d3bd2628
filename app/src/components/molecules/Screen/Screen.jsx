import { useNavigation } from "@react-navigation/native";
import { Fragment, useContext, useEffect } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "../../atoms/IconButton/IconButton";
import Header from "../Header/Header";
import OfflineBar from "../OfflineBar/OfflineBar";
import ScrollArea from "../ScrollArea/ScrollArea";
import Skippable from "./Skippable";
import useStyles from "./styles";
import { TabFrame } from "./TabFrame";
import { useKeyboardPlace } from "./useKeyboardPlace";

/**
 * The frame of every screen: header, offline bar, safe areas and room for the keyboard.
 * @param {string} title
 * @param {ReactNode} right - Header buttons; the tabs bring their own
 * @param {ReactNode} toolbar - Fixed under the header
 * @param {ReactNode} footer - Fixed at the bottom, above the keyboard
 * @param {boolean} scroll - False when the child scrolls by itself, as a List does
 * @param {object} status - From useRefresh; turns on pull to refresh
 * @param {ReactNode} hero - Scrolls above the content, without its margins
 * @param {Function} onScroll - Given how far down the content is, in points
 */
export default function Screen({ title, right, toolbar, footer, scroll = true, children, ...scrollProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tab = useContext(TabFrame);
  const keyboardPlace = useKeyboardPlace();
  const homeBar = tab ? 0 : insets.bottom;
  const Content = tab ? Skippable : Fragment;
  const back = <IconButton variant="header" icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />;

  useEffect(() => {
    if (!tab) navigation.setOptions({ title });
  }, [navigation, tab, title]);

  return (
    // A tab's only field is its search, whose results need the room that a lifted footer would take.
    <KeyboardAvoidingView
      role="main"
      enabled={!tab}
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={styles.screen}
      {...keyboardPlace}
    >
      <Header title={title} left={tab?.left ?? back} right={right ?? tab?.right} />
      <OfflineBar />
      <Content>
        <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          {toolbar ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              scrollsToTop={false}
              style={styles.toolbarRoom}
              contentContainerStyle={styles.toolbar}
            >
              {toolbar}
            </ScrollView>
          ) : null}
          {scroll ? <ScrollArea {...scrollProps}>{children}</ScrollArea> : <View style={styles.body}>{children}</View>}
        </View>
      </Content>
      <View style={[footer ? styles.footer : null, { paddingBottom: homeBar }]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

import { useNavigation } from "@react-navigation/native";
import { Fragment, useContext, useEffect, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Header from "../Header/Header";
import OfflineBar from "../OfflineBar/OfflineBar";
import ScrollArea from "../ScrollArea/ScrollArea";
import Skippable from "./Skippable";
import useStyles from "./styles";
import { TabFrame } from "./TabFrame";
import { useKeyboardPlace } from "./useKeyboardPlace";

// With less than this share of its height left, a phone on its side has the keyboard open.
const SQUEEZED_UNDER = 0.55;

/**
 * The frame of every screen: header, offline bar, safe areas and room for the keyboard.
 * @param {string} title
 * @param {ReactNode} right - Header buttons; the tabs bring their own
 * @param {ReactNode} toolbar - Fixed under the header
 * @param {ReactNode} footer - Fixed at the bottom, above the keyboard. On a phone on its side, a tab's goes in the header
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
  const { shortSide, sideways } = useTheme();
  const [squeezed, setSqueezed] = useState(false);
  const [action, bottom] = tab && sideways ? [footer, null] : [null, footer];
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const homeBar = tab ? 0 : insets.bottom;
  const Content = tab ? Skippable : Fragment;
  const back = <IconButton variant="header" icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />;

  useEffect(() => {
    if (!tab) navigation.setOptions({ title });
  }, [navigation, tab, title]);

  // In a browser, a screen under another has no height.
  const measure = ({ nativeEvent: { layout } }) =>
    setSqueezed(layout.height > 0 && layout.height < shortSide * SQUEEZED_UNDER);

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
      <View style={styles.body} onLayout={tab ? undefined : measure}>
        {!(sideways && squeezed) && (
          <Header title={title} left={tab?.left ?? back} right={right ?? tab?.right} action={action} />
        )}
        <OfflineBar />
        <Content>
          <View style={[styles.body, sides]}>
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
            {scroll ? (
              <ScrollArea {...scrollProps}>{children}</ScrollArea>
            ) : (
              <View style={styles.body}>{children}</View>
            )}
          </View>
        </Content>
        <View style={[bottom ? styles.footer : null, sides, { paddingBottom: homeBar }]}>
          {bottom ? <View style={styles.footerContent}>{bottom}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

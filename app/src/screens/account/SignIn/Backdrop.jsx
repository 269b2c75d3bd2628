import { Image } from "expo-image";
import { useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import mark from "../../../assets/splash-icon.png";
import { Gradient, IconButton, OfflineBar, Text } from "../../../components";
import { useCampus } from "../../campus/store";
import useStyles from "./styles";

// Under this height, as with the keyboard open, the logo gives its room to the field and its button.
const ROOMY_FROM = 600;
// The name is part of the logo, and has to fit beside Close.
const LARGEST_LOGO = 1.3;

export default function Backdrop({ onClose, children }) {
  const styles = useStyles();
  const campusName = useCampus((state) => state.campus.name);
  const [roomy, setRoomy] = useState(true);
  return (
    <Gradient vertical role="main" style={styles.backdrop}>
      <Gradient accent style={[styles.glow, styles.upperGlow]} />
      <Gradient vertical style={[styles.glow, styles.lowerGlow]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <OfflineBar />
          <ScrollView
            onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.height >= ROOMY_FROM)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.page}
          >
            <IconButton variant="header" icon="close" label="Close" onPress={onClose} style={styles.close} />
            <View style={styles.column}>
              <View style={[styles.brand, roomy && styles.roomyBrand]}>
                {roomy && <Image source={mark} accessibilityLabel="" contentFit="contain" style={styles.mark} />}
                <Text variant="display" color="onBrand" maxFontSizeMultiplier={LARGEST_LOGO} style={styles.name}>
                  Belltower
                </Text>
                {roomy && <Text color="onBrand" centered>{`Made by students at ${campusName}`}</Text>}
              </View>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

import { Image } from "expo-image";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import mark from "../../../assets/splash-icon.png";
import { Gradient, IconButton, OfflineBar, Text } from "../../../components";
import { useCampus } from "../../campus/store";
import useStyles from "./styles";

export default function Backdrop({ onClose, children }) {
  const styles = useStyles();
  const campusName = useCampus((state) => state.campus.name);
  return (
    <Gradient vertical role="main" style={styles.backdrop}>
      <Gradient accent style={[styles.glow, styles.upperGlow]} />
      <Gradient accent style={[styles.glow, styles.lowerGlow]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <OfflineBar />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            <IconButton variant="header" icon="close" label="Close" onPress={onClose} style={styles.close} />
            <View style={styles.column}>
              <View style={styles.brand}>
                <Image source={mark} accessibilityLabel="" contentFit="contain" style={styles.mark} />
                <Text variant="display" color="onBrand" maxFontSizeMultiplier={1.3} style={styles.name}>
                  Belltower
                </Text>
                <Text color="onBrand" centered>{`Made by students, for ${campusName}`}</Text>
              </View>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

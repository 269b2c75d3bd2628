import { useState } from "react";
import { TextInput, View } from "react-native";
import { LARGEST_CONTROL_TEXT, useTheme } from "../../../theme";
import Icon from "../Icon/Icon";
import IconButton from "../IconButton/IconButton";
import useStyles from "./styles";

/** @param {string} label - Its name for screen readers, and its placeholder unless one is given */
export default function SearchField({ label, placeholder = label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  const { colors, largeText } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.field, focused && styles.focused, style]}>
      <Icon grows name="search-outline" size={19} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={largeText ? "Search" : placeholder}
        maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="secondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

import { useState } from "react";
import { TextInput, View } from "react-native";
import { useTheme } from "../../../theme";
import Icon from "../Icon/Icon";
import IconButton from "../IconButton/IconButton";
import useStyles from "./styles";

/** @param {string} label - Its name for screen readers, and its placeholder unless one is given */
export default function SearchField({ label, placeholder = label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.field, focused && styles.focused, style]}>
      <Icon name="search-outline" size={19} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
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

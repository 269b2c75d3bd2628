import { useContext, useId } from "react";
import { View } from "react-native";
import { TextInput } from "react-native-paper";
import { LARGEST_CONTROL_TEXT, useTheme } from "../../../theme";
import FieldError from "../FieldError/FieldError";
import Text from "../Text/Text";
import { InputControl } from "./InputControl";
import useStyles from "./styles";

/**
 * A text field. Other props, and `ref`, go to the TextInput.
 * @param {string} label - Shown above it, and read out
 * @param {string} error - Shown below it, in place of `hint`
 * @param {number} limit - Shows a count of characters as it nears. Pasted text is never cut short
 * @param {string} placeholder - An example. It is left out where large text would cut it
 */
export default function Input({ label, hint, error, limit, placeholder, value, style, ...props }) {
  const styles = useStyles();
  const { largeText } = useTheme();
  const Control = useContext(InputControl);
  const noteId = useId();
  const length = value?.length ?? 0;
  const nearLimit = length >= limit * 0.8;

  return (
    <View style={[styles.field, style]}>
      <View style={styles.heading}>
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
        {nearLimit && (
          <Text variant="caption" color={length > limit ? "danger" : "secondary"}>{`${length} / ${limit}`}</Text>
        )}
      </View>
      <TextInput
        mode="outlined"
        maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        placeholder={largeText && !props.multiline ? undefined : placeholder}
        value={value ?? ""}
        style={styles.input}
        contentStyle={props.multiline && styles.multiline}
        render={(control) => <Control {...control} />}
        outlineStyle={styles.outline}
        {...props}
      />
      <FieldError id={noteId} message={error} />
      {Boolean(hint) && !error && (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      )}
    </View>
  );
}

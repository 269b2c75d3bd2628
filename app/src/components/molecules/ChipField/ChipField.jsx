import { useController } from "react-hook-form";
import { View } from "react-native";
import Chip from "../../atoms/Chip/Chip";
import FieldError from "../../atoms/FieldError/FieldError";
import Text from "../../atoms/Text/Text";
import ChipRow from "../ChipRow/ChipRow";

/**
 * One choice among chips, bound to the field `name` of a `form` from useSchemaForm.
 * @param {object} choices - Labels by value
 */
export default function ChipField({ form, name, label, choices }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <ChipRow wrap label={label}>
        {Object.entries(choices).map(([value, text]) => (
          <Chip key={value} label={text} selected={value === field.value} onPress={() => field.onChange(value)} />
        ))}
      </ChipRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

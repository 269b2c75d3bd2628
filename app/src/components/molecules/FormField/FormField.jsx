import { useController } from "react-hook-form";
import Input from "../../atoms/Input/Input";

/** An Input bound to the field `name` of a `form` from useSchemaForm. */
export default function FormField({ form, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

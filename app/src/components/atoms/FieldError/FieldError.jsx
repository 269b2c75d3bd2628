import { useReadAloud } from "../../../utils/useReadAloud";
import Text from "../Text/Text";

/** What is wrong with a field, read out as it appears. It draws nothing without a message. */
export default function FieldError({ message, ...props }) {
  useReadAloud(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger" {...props}>
      {message}
    </Text>
  );
}

import { ActivityIndicator } from "react-native";
import { useTheme } from "../../../theme";

export default function Spinner({ label = "Loading", ...props }) {
  return <ActivityIndicator aria-label={label} color={useTheme().colors.action} {...props} />;
}

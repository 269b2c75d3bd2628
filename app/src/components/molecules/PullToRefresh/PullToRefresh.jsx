import { RefreshControl } from "react-native";
import { useTheme } from "../../../theme";

/** For a scroll view's `refreshControl`. `status` comes from useRefresh. */
export default function PullToRefresh({ status, ...props }) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={status.refreshing}
      onRefresh={status.refresh}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}

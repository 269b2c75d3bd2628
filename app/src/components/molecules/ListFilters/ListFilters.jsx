import { View } from "react-native";
import { useTheme } from "../../../theme";
import ChipRow from "../ChipRow/ChipRow";
import useStyles from "./styles";

/**
 * A list's search over its chips, which are the children. On a phone on its side they share a line.
 * @param {ReactNode} search - A SearchField
 * @param {ReactNode} control - Stands beside the search
 * @param {string} label - Names the chips for screen readers
 */
export default function ListFilters({ search, control, label, children }) {
  const styles = useStyles();
  const { sideways } = useTheme();
  return (
    <View style={[styles.filters, sideways && styles.oneLine]}>
      <View style={[styles.searchRow, sideways && styles.searchShare]}>
        <View style={styles.search}>{search}</View>
        {control}
      </View>
      <ChipRow label={label} inset={sideways} style={sideways && styles.chipsShare}>
        {children}
      </ChipRow>
    </View>
  );
}

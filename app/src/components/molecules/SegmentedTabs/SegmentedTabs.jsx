import { View } from "react-native";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

/** @param {{value: *, label: string, icon?: string}[]} options - One with an icon shows only that */
export default function SegmentedTabs({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const color = selected ? "action" : "secondary";
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <View style={[styles.face, selected && styles.selected]}>
              {option.icon ? (
                <Icon grows name={option.icon} color={color} />
              ) : (
                <Text centered variant="strong" color={color}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

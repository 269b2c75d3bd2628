import { View } from "react-native";
import { SegmentedTabs, Text, Touchable } from "../../../components";
import { LARGEST_CONTROL_TEXT } from "../../../theme";
import useStyles from "./styles";

const twoDigits = (number) => String(number).padStart(2, "0");
const twelve = (choiceAt) => Array.from({ length: 12 }, (_, index) => choiceAt(index));

const HOURS = twelve((hour) => ({ value: hour, label: String(hour || 12) }));
const MINUTES = twelve((step) => ({ value: step * 5, label: `:${twoDigits(step * 5)}` }));
const HALVES = [
  { value: 0, label: "AM" },
  { value: 12, label: "PM" },
];

function Keys({ title, choices, chosen, onChoose }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.keys}>
        {choices.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
            style={[styles.key, value === chosen && styles.chosenKey]}
          >
            <Text
              variant="strong"
              color={value === chosen ? "onBrand" : "text"}
              maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Chooses a clock time, "HH:mm". No Date is involved, so the device's time zone cannot shift it. */
export default function TimeChoice({ value, onChange }) {
  const [hours, minute] = value.split(":").map(Number);
  const parts = { half: hours < 12 ? 0 : 12, hour: hours % 12, minute };
  const change = (part) => (choice) => {
    const next = { ...parts, [part]: choice };
    onChange(`${twoDigits(next.half + next.hour)}:${twoDigits(next.minute)}`);
  };

  return (
    <>
      <Keys title="Hour" choices={HOURS} chosen={parts.hour} onChoose={change("hour")} />
      <Keys title="Minutes" choices={MINUTES} chosen={minute} onChoose={change("minute")} />
      <SegmentedTabs label="Half of the day" options={HALVES} value={parts.half} onChange={change("half")} />
    </>
  );
}

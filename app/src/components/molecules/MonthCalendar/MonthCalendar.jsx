import { createContext, useContext, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { addDays, formatDate } from "../../../../../domain/time";
import { LARGEST_CONTROL_TEXT } from "../../../theme";
import Gradient from "../../atoms/Gradient/Gradient";
import IconButton from "../../atoms/IconButton/IconButton";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import useStyles from "./styles";

const SELECTED_STATE = Platform.OS === "web" ? "aria-pressed" : "aria-selected";
const SEE_THROUGH = { calendarBackground: "transparent", weekVerticalMargin: 0 };

// The library's own days go by the device's date, and its header is closed to keyboards and screen readers.
const Selection = createContext(null);
const NoHeader = () => null;

function Day({ date: { dateString: date, day }, marking }) {
  const styles = useStyles();
  const { today, value, onChange } = useContext(Selection);
  const selected = date === value;
  return (
    <Touchable
      label={[date === today && "Today", formatDate(date, "EEEE, MMMM d"), marking?.marked && "has events"]
        .filter(Boolean)
        .join(", ")}
      {...{ [SELECTED_STATE]: selected }}
      disabled={date < today}
      onPress={() => onChange(date)}
      style={styles.day}
    >
      <View style={[styles.circle, date === today && styles.today]}>
        {selected && <Gradient style={styles.selection} />}
        <Text
          variant={selected || date === today ? "strong" : "body"}
          color={selected ? "onBrand" : "text"}
          maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
        >
          {day}
        </Text>
      </View>
      <View style={[styles.dot, marking?.marked && styles.marked]} />
    </Touchable>
  );
}

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

/**
 * Chooses a campus date from `today` on.
 * @param {Function} markedIn - `(from, to) => dates` that get a dot
 */
export default function MonthCalendar({ today, value, onChange, markedIn }) {
  const styles = useStyles();
  const [turned, setTurned] = useState({});
  const month = turned.from === value ? turned.month : firstOfMonth(value);
  const nextMonth = firstOfMonth(addDays(month, 31));
  const turnTo = (date) => setTurned({ from: value, month: firstOfMonth(date) });
  const marks = useMemo(
    () =>
      Object.fromEntries(
        [...(markedIn?.(month, addDays(nextMonth, -1)) ?? [])].map((date) => [date, { marked: true }]),
      ),
    [markedIn, month, nextMonth],
  );

  return (
    <View style={styles.card}>
      <Gradient style={styles.band}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="onBrand"
          size={19}
          disabled={month <= today}
          onPress={() => turnTo(addDays(month, -1))}
        />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="label"
          color="onBrand"
          centered
          style={styles.share}
        >
          {formatDate(month, "MMMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="onBrand"
          size={19}
          onPress={() => turnTo(nextMonth)}
        />
      </Gradient>
      <View aria-hidden style={styles.weekdays}>
        {[..."SMTWTFS"].map((letter, index) => (
          <Text
            key={index}
            variant="caption"
            centered
            maxFontSizeMultiplier={LARGEST_CONTROL_TEXT}
            style={styles.share}
          >
            {letter}
          </Text>
        ))}
      </View>
      <Selection value={{ today, value, onChange }}>
        <Calendar
          key={month}
          current={month}
          markedDates={marks}
          hideExtraDays
          dayComponent={Day}
          customHeader={NoHeader}
          theme={SEE_THROUGH}
          style={styles.grid}
        />
      </Selection>
    </View>
  );
}

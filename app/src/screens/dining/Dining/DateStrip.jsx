import { memo } from "react";
import { ScrollView } from "react-native";
import { MENU_DAYS } from "../../../../../domain/meals";
import { datesFrom, formatDate } from "../../../../../domain/time";
import { Gradient, Text, Touchable } from "../../../components";
import useStyles from "./styles";

/** The seven days share the width, and scroll where small screens or large text leave too little. */
function DateStrip({ date: shown, today, pick }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label="Date"
      showsHorizontalScrollIndicator={false}
      style={styles.dateScroller}
      contentContainerStyle={styles.dates}
    >
      {datesFrom(today, MENU_DAYS).map((date) => {
        const selected = date === shown;
        return (
          <Touchable
            key={date}
            role="tab"
            label={(date === today ? "Today, " : "") + formatDate(date, "EEEE, MMMM d")}
            aria-selected={selected}
            onPress={() => pick({ date })}
            style={styles.date}
          >
            {selected && <Gradient style={styles.selectedDate} />}
            <Text variant="caption" color={selected ? "onBrand" : "title"} style={styles.weekday}>
              {date === today ? "Today" : formatDate(date, "EEE")}
            </Text>
            <Text variant="heading" color={selected ? "onBrand" : "title"}>
              {formatDate(date, "d")}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export default memo(DateStrip);

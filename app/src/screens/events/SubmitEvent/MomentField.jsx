import { useState } from "react";
import { Keyboard, View } from "react-native";
import { TimePickerModal } from "react-native-paper-dates";
import { campusClock, campusDate, campusInstant, formatClock, formatDay } from "../../../../../domain/time";
import { FieldError, IconText, Sheet, Text, Touchable } from "../../../components";
import MonthCalendar from "../../../components/molecules/MonthCalendar/MonthCalendar";
import { useTheme } from "../../../theme";
import useStyles from "./styles";

const CLOCK_FACE_WIDTH = 328;

const twoDigits = (number) => String(number).padStart(2, "0");

/** A date and a time on the campus clock. `value` is the instant that they make. */
export default function MomentField({ name, value, onChange, error, clock: { today, timeZone } }) {
  const styles = useStyles();
  const { contentWidth } = useTheme();
  const [picking, setPicking] = useState(null);
  const date = campusDate(value, timeZone);
  const time = campusClock(value, timeZone);
  const close = () => setPicking(null);

  function choose(newDate, newTime) {
    close();
    onChange(campusInstant(newDate, newTime, timeZone).toISOString());
  }

  const opener = (part, icon, text) => (
    <Touchable
      label={`${name} ${part}, ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        setPicking(part);
      }}
      style={[styles.opener, error && styles.faulty]}
    >
      <IconText icon={icon} variant="body">
        {text}
      </IconText>
    </Touchable>
  );

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {name}
      </Text>
      <View style={styles.openers}>
        {opener("date", "calendar-outline", formatDay(date, today))}
        {opener("time", "time-outline", formatClock(time))}
      </View>
      <FieldError message={error} />
      <Sheet visible={picking === "date"} title={`${name} date`} onClose={close}>
        <MonthCalendar today={today} value={date} onChange={(chosen) => choose(chosen, time)} />
      </Sheet>
      {picking === "time" && (
        <TimePickerModal
          visible
          locale="en"
          label={`${name} time`}
          confirmLabel="OK"
          defaultInputType={contentWidth < CLOCK_FACE_WIDTH ? "keyboard" : "picker"}
          hours={Number(time.slice(0, 2))}
          minutes={Number(time.slice(3))}
          onConfirm={({ hours, minutes }) => choose(date, `${twoDigits(hours % 24)}:${twoDigits(minutes)}`)}
          onDismiss={close}
        />
      )}
    </View>
  );
}

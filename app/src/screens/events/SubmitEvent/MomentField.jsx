import { useState } from "react";
import { Keyboard, View } from "react-native";
import { campusClock, campusDate, campusInstant, formatClock, formatDay } from "../../../../../domain/time";
import { Button, FieldError, IconText, Sheet, Text, Touchable } from "../../../components";
import MonthCalendar from "../../../components/molecules/MonthCalendar/MonthCalendar";
import useStyles from "./styles";
import TimeChoice from "./TimeChoice";

/** A date and a time on the campus clock. `value` is the instant that they make. */
export default function MomentField({ name, value, onChange, error, clock: { today, timeZone } }) {
  const styles = useStyles();
  const [picking, setPicking] = useState(null);
  const date = campusDate(value, timeZone);
  const time = campusClock(value, timeZone);
  const close = () => setPicking(null);
  const choose = (newDate, newTime) => onChange(campusInstant(newDate, newTime, timeZone).toISOString());

  function chooseDate(chosen) {
    close();
    choose(chosen, time);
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
        <MonthCalendar today={today} value={date} onChange={chooseDate} />
      </Sheet>
      <Sheet
        visible={picking === "time"}
        title={`${name} time`}
        onClose={close}
        footer={<Button label={`Done · ${formatClock(time)}`} onPress={close} />}
      >
        <TimeChoice value={time} onChange={(chosen) => choose(date, chosen)} />
      </Sheet>
    </View>
  );
}

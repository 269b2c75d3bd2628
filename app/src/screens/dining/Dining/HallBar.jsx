import { useState } from "react";
import { View } from "react-native";
import { formatHours, hallStatus } from "../../../../../domain/hallHours";
import { Group, Icon, IconButton, Row, Sheet, Text, Touchable } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { choose } from "../store";
import useStyles from "./styles";

function hoursOf({ closed, hours, overnightHours }, { date, today, now, timeZone, loaded }) {
  if (!loaded) return {};
  const rightNow = date === today && hallStatus([...overnightHours, ...hours], now, timeZone);
  if (rightNow.open) return rightNow;
  if (closed) return { text: "Closed" };
  return rightNow && hours.length > 0 ? rightNow : { text: formatHours(hours, timeZone) };
}

function Hours({ hall, sitting }) {
  const { open, text } = hoursOf(hall, sitting);
  return text ? (
    <Text variant="caption" color={open ? "price" : "secondary"}>
      {text}
    </Text>
  ) : null;
}

/** The hall with its hours, which opens the list of halls where there are several, and the way to search. */
export default function HallBar({ sitting }) {
  const styles = useStyles();
  const { hall, halls } = sitting;
  const [choosing, setChoosing] = useState(false);
  const several = halls.length > 1;
  const Frame = several ? Touchable : View;

  function chooseHall(hallId) {
    choose({ hallId });
    setChoosing(false);
  }

  return (
    <View style={styles.hallBar}>
      <Frame
        {...(several && {
          accessibilityHint: "Changes the dining hall",
          "aria-expanded": choosing,
          onPress: () => setChoosing(true),
        })}
        style={styles.hall}
      >
        <View style={styles.hallHeading}>
          <Text variant="title" style={styles.hallName}>
            {hall?.name ?? "Menu"}
          </Text>
          {several && <Icon name="chevron-down" size={18} />}
        </View>
        {hall && <Hours hall={hall} sitting={sitting} />}
      </Frame>
      <IconButton
        variant="tinted"
        icon="search-outline"
        label="Search dishes and favorites"
        onPress={() => navigate("DishSearch")}
      />

      <Sheet visible={choosing} title="Dining halls" onClose={() => setChoosing(false)}>
        <Group role="radiogroup" aria-label="Dining halls">
          {halls.map((option) => (
            <Row
              key={option.id}
              role="radio"
              aria-checked={option === hall}
              icon="restaurant-outline"
              title={option.name}
              trailing={<Icon name={option === hall ? "checkmark-circle" : "ellipse-outline"} size={24} />}
              endIcon={null}
              onPress={() => chooseHall(option.id)}
            >
              <Hours hall={option} sitting={sitting} />
            </Row>
          ))}
        </Group>
      </Sheet>
    </View>
  );
}

import { dishKey } from "../../../../../domain/dishName";
import { mealNameOf } from "../../../../../domain/menu";
import { formatDay } from "../../../../../domain/time";
import { Group, Row } from "../../../components";
import { useToday, useWeek } from "../store";

const MOST_SHOWN = 4;

export default function OtherServings({ dish }) {
  const today = useToday();
  const { servings, hallName } = useWeek(today);
  const whenOf = (serving) => `${formatDay(serving.date, today)} · ${mealNameOf(serving)}`;
  const others = (servings.get(dishKey(dish.name)) ?? []).filter(
    (serving) => serving.hallId !== dish.hallId || whenOf(serving) !== whenOf(dish),
  );
  if (others.length === 0) return null;

  return (
    <Group title="Also this week" note={others.length > MOST_SHOWN && `${others.length} more times`}>
      {others.slice(0, MOST_SHOWN).map((serving) => (
        <Row key={serving.id} title={whenOf(serving)} subtitle={`${hallName(serving.hallId)} · ${serving.station}`} />
      ))}
    </Group>
  );
}

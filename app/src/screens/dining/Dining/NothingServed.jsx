import { MEALS } from "../../../../../domain/meals";
import { formatDate } from "../../../../../domain/time";
import { EmptyState } from "../../../components";
import { choose, useMenu } from "../store";

/** Says why there are no dishes, and offers the nearest place that has some. */
export default function NothingServed({ sitting: { today, date, meal, hall, halls, allDay, pick } }) {
  const items = useMenu(date)?.items ?? [];
  const otherHall = halls.find(({ id }) => items.some((dish) => dish.hallId === id && dish.meal === meal));
  const seeOtherHall = otherHall && { label: `See ${otherHall.name}`, onPress: () => choose({ hallId: otherHall.id }) };

  const otherMeal = MEALS.findLast(({ id }) => allDay.some((dish) => dish.meal === id));
  if (otherMeal) {
    const seeOtherMeal = { label: `See ${otherMeal.id}`, onPress: () => pick({ meal: otherMeal.id }) };
    return (
      <EmptyState
        icon="restaurant-outline"
        title={`No ${meal} listed`}
        message={`${hall.name} lists only other meals for this day.`}
        action={seeOtherHall ?? seeOtherMeal}
      />
    );
  }
  if (hall?.closed) {
    return (
      <EmptyState
        icon="moon-outline"
        title={date === today ? "Closed today" : `Closed on ${formatDate(date, "EEEE")}`}
        message={`${hall.name} isn’t serving.`}
        action={seeOtherHall}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="Menu not published yet."
      message="It will show here once dining posts it."
      action={seeOtherHall}
    />
  );
}

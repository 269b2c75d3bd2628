import { readData } from "./data.js";
import { dateOf, sundayOf } from "./days.js";

const SCHEDULE_WEEKS = 8;
const GAME_HOURS = 2;

const { teams, opponents } = readData("athletics.json");

function gameTimes(day, time) {
  // Athletics calendars give a bare date until a start time is announced.
  if (!time) return { allDay: true, start: `${dateOf(day)}T00:00`, end: `${dateOf(day + 1)}T00:00` };
  const [hour, minute] = time.split(":");
  return { start: `${dateOf(day)}T${time}`, end: `${dateOf(day)}T${Number(hour) + GAME_HOURS}:${minute}` };
}

function game(team, teamNumber, week) {
  const day = week * 7 + team.weekday;
  const opponent = opponents[(week + teamNumber * 3) % opponents.length];
  const home = (week + teamNumber) % 3 !== 0;
  return {
    ...gameTimes(day, team.time),
    id: `game-${week}-${teamNumber}`,
    title: `Larkmoor ${team.sport} ${home ? "vs" : "at"} ${opponent.name}`,
    location: home ? team.venue : opponent.town,
    description: home
      ? `The Bears host ${opponent.name}. Students get in with their ID, and gates open an hour early. Wear blue.`
      : `The Bears travel to ${opponent.name}. Follow along on Larkmoor Student Radio.`,
  };
}

/** One game a week for each team in season, from the week of day number `today`. */
export function games(today) {
  const weeks = Array.from({ length: SCHEDULE_WEEKS }, (_, ahead) => sundayOf(today) / 7 + ahead);
  return teams.flatMap((team, teamNumber) =>
    weeks
      .map((week) => game(team, teamNumber, week))
      .filter(({ start }) => team.months.includes(Number(start.slice(5, 7)))),
  );
}

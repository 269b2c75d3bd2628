// Not taken from domain/time.js, whose formatters are slow to load, and each import's thread would load them anew.
export {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from "date-fns/constants";

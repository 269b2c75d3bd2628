import { campusDate, formatDay, formatTime, MINUTE, toMillis } from "../../../../../domain/time";

const PAUSE_MS = 15 * MINUTE;

function timeMark({ sentAt }, previous, today, timeZone) {
  const date = campusDate(sentAt, timeZone);
  const runsOn =
    previous &&
    toMillis(sentAt) - toMillis(previous.sentAt) < PAUSE_MS &&
    campusDate(previous.sentAt, timeZone) === date;
  return runsOn ? null : `${formatDay(date, today)} ${formatTime(sentAt, timeZone)}`;
}

/** What the list draws, oldest first. A new day or a pause gets a time mark, and the last confirmed message "Sent". */
export function toRows({ messages, unconfirmed, sending, userId, today, timeZone }) {
  const stored = messages.map((message, index) => {
    const own = message.senderId === userId;
    const state = own && index === messages.length - 1 && unconfirmed.length === 0 ? "sent" : null;
    return { id: message.id, message, own, state, mark: timeMark(message, messages[index - 1], today, timeZone) };
  });
  const waiting = unconfirmed.map((message) => ({
    id: message.clientId,
    message,
    own: true,
    state: sending.includes(message.clientId) ? "sending" : "unsent",
  }));
  return [...stored, ...waiting].map((row, index, rows) => ({
    ...row,
    continues: !row.mark && rows[index - 1]?.own === row.own,
  }));
}

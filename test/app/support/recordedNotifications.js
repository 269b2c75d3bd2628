/** A stand-in for the notifications interface. It keeps its `calls`, and the reminders that are `waiting`, in memory. */
export function recordedNotifications({ granted = true } = {}) {
  const calls = [];
  const waiting = new Map();
  return {
    calls,
    waiting,
    async schedule(eventId, fireAt, text) {
      calls.push(["schedule", eventId, fireAt]);
      waiting.set(eventId, { fireAt, ...text });
    },
    async cancel(eventId) {
      calls.push(["cancel", eventId]);
      waiting.delete(eventId);
    },
    async requestPermission() {
      calls.push(["requestPermission"]);
      return granted;
    },
  };
}

/**
 * @typedef {object} Notifications
 * @property {(eventId: string, fireAt: Date, text: {title: string, body: string}) => Promise} schedule - Replaces
 *   the event's earlier reminder, if it has one
 * @property {(eventId: string) => Promise} cancel
 * @property {() => Promise<boolean>} requestPermission - Asks only if the student has not answered yet
 */
let provided = null;

/** @param {Notifications|null} notifications */
export function provideNotifications(notifications) {
  provided = notifications;
}

/** Null where nothing can be scheduled, as in a browser. */
export const getNotifications = () => provided;

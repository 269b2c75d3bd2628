/** A browser cannot schedule a notification for later. */
export const createLocalReminders = () => null;

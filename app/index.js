import { registerRootComponent } from "expo";
import { createLocalReminders } from "../dev/reminders";
import App from "./src/App";
import { openRemindedEvent } from "./src/screens/events/store";
import { provideNotifications } from "./src/utils/notifications";

provideNotifications(createLocalReminders(openRemindedEvent));
registerRootComponent(App);

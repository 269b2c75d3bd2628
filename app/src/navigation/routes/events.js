import EventDetail from "../../screens/events/EventDetail";
import Events from "../../screens/events/Events";
import { useEventUpdates } from "../../screens/events/store";

export default {
  tab: { name: "Events", path: "events", icon: "calendar", component: Events },
  screens: [
    {
      name: "SubmitEvent",
      path: "events/new",
      title: "Submit an event",
      access: "account",
      keepsInput: true,
      load: () => import("../../screens/events/SubmitEvent"),
    },
    {
      name: "SavedEvents",
      path: "events/saved",
      title: "Saved events",
      access: "account",
      load: () => import("../../screens/events/SavedEvents"),
    },
    {
      name: "MySubmissions",
      path: "events/mine",
      title: "My submissions",
      access: "account",
      load: () => import("../../screens/events/MySubmissions"),
    },
    { name: "EventDetail", path: "events/:id", title: "Event", component: EventDetail },
  ],
  useStartUp: useEventUpdates,
};

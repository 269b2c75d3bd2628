import Events from "../../screens/events/Events";

export default {
  tab: { name: "Events", path: "events", icon: "calendar", component: Events },
  screens: [],
};

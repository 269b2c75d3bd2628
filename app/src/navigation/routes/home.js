import Announcement from "../../screens/home/Announcement";
import Home from "../../screens/home/Home";

export default {
  tab: { name: "Home", path: "", title: "Belltower", icon: "home", component: Home },
  screens: [{ name: "Announcement", path: "announcements/:id", title: "Announcement", component: Announcement }],
};

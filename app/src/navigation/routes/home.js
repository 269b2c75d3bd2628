import Home from "../../screens/home/Home";

export default {
  tab: { name: "Home", path: "", title: "Belltower", icon: "home", component: Home },
  screens: [],
};

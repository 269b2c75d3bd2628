import Dining from "../../screens/dining/Dining";

export default {
  tab: { name: "Dining", path: "dining", icon: "restaurant", component: Dining },
  screens: [],
};

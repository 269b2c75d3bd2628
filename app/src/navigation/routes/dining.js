import Dining from "../../screens/dining/Dining";

export default {
  tab: { name: "Dining", path: "dining", icon: "restaurant", component: Dining },
  screens: [
    {
      name: "DishSearch",
      path: "dining/search",
      title: "Find a dish",
      load: () => import("../../screens/dining/DishSearch"),
    },
    {
      name: "DishDetail",
      path: "dining/:date/:id",
      title: "Dish",
      load: () => import("../../screens/dining/DishDetail"),
    },
  ],
};

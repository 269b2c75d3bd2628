import Marketplace from "../../screens/market/Marketplace";

export default {
  tab: { name: "Marketplace", path: "marketplace", icon: "pricetags", component: Marketplace },
  screens: [],
};

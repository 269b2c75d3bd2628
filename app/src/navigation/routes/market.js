import Marketplace from "../../screens/market/Marketplace";

export default {
  tab: { name: "Marketplace", path: "marketplace", icon: "pricetags", component: Marketplace },
  screens: [
    {
      name: "ListingDetail",
      path: "marketplace/:id",
      title: "Listing",
      load: () => import("../../screens/market/ListingDetail"),
    },
    {
      name: "ListingForm",
      path: "sell/:id?",
      title: "Sell",
      access: "account",
      keepsInput: true,
      load: () => import("../../screens/market/ListingForm"),
    },
    {
      name: "MyListings",
      path: "my-listings",
      title: "My listings",
      access: "account",
      load: () => import("../../screens/market/MyListings"),
    },
    { name: "Seller", path: "sellers/:id", title: "Seller", load: () => import("../../screens/market/Seller") },
    {
      name: "SavedSearches",
      path: "saved-searches",
      title: "Saved searches",
      access: "account",
      load: () => import("../../screens/market/SavedSearches"),
    },
  ],
};

export default {
  screens: [
    {
      name: "Sources",
      path: "moderation/sources",
      title: "Sources",
      access: "moderator",
      load: () => import("../../screens/sources/Sources"),
    },
  ],
};

import { useBlockUpdates } from "../../screens/moderation/store";

const FOR_MODERATORS = [
  {
    name: "Moderation",
    path: "moderation",
    title: "Moderation",
    load: () => import("../../screens/moderation/Moderation"),
  },
  {
    name: "PendingEvents",
    path: "moderation/events",
    title: "Pending events",
    load: () => import("../../screens/moderation/PendingEvents"),
  },
  {
    name: "Reports",
    path: "moderation/reports",
    title: "Reports",
    load: () => import("../../screens/moderation/Reports"),
  },
  {
    name: "ModerationLog",
    path: "moderation/log",
    title: "Log",
    load: () => import("../../screens/moderation/ModerationLog"),
  },
  {
    name: "EditAnnouncements",
    path: "moderation/announcements",
    title: "Announcements",
    keepsInput: true,
    load: () => import("../../screens/moderation/EditAnnouncements"),
  },
  {
    name: "EditLinks",
    path: "moderation/links",
    title: "Contacts and links",
    keepsInput: true,
    load: () => import("../../screens/moderation/EditLinks"),
  },
];

export default {
  screens: [
    {
      name: "Report",
      path: "report/:targetType/:targetId",
      title: "Report",
      access: "account",
      keepsInput: true,
      load: () => import("../../screens/moderation/Report"),
    },
    {
      name: "BlockedUsers",
      path: "profile/blocked",
      title: "Blocked users",
      access: "account",
      load: () => import("../../screens/moderation/BlockedUsers"),
    },
    ...FOR_MODERATORS.map((screen) => ({ ...screen, access: "moderator" })),
  ],
  useStartUp: useBlockUpdates,
};

/** The address of every tab and screen. test/app/screens.test.jsx holds this to the navigator's own list. */
export const SCREEN_PATHS = [
  ...["", "announcements/:id"],
  ...["events", "events/new", "events/saved", "events/mine", "events/:id"],
  ...["dining", "dining/search", "dining/:date/:id"],
  ...["marketplace", "marketplace/:id", "sell/:id?", "my-listings", "sellers/:id", "saved-searches"],
  ...["campus", "messages", "messages/:id"],
  ...["sign-in", "profile", "about", "profile/name", "profile/phone", "profile/delete"],
  ...["report/:targetType/:targetId", "profile/blocked"],
  ...["", "/events", "/reports", "/log", "/announcements", "/links", "/sources"].map((page) => `moderation${page}`),
];

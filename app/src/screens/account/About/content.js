export const COMMUNITY_RULES = [
  { icon: "people-outline", title: "Be decent", subtitle: "No harassment, hate, threats or posing as someone else." },
  {
    icon: "checkmark-done-outline",
    title: "Be honest",
    subtitle: "Post real events and things that are yours to sell, with your own photos. No spam.",
  },
  {
    icon: "ban-outline",
    title: "Keep it legal",
    subtitle: "No alcohol, drugs, weapons, IDs, stolen goods, or exam answers and essays.",
  },
  {
    icon: "shield-outline",
    title: "Trade safely",
    subtitle: "Meet somewhere public, and see the item before you pay. Belltower never handles money.",
  },
  {
    icon: "flag-outline",
    title: "Speak up",
    subtitle: "Report what breaks these rules. Moderators can hide posts and suspend accounts.",
  },
];

export const STORED_ABOUT_YOU = [
  {
    icon: "eye-off-outline",
    title: "No ads, no trackers",
    subtitle: "Browsing needs no account, and we keep no record of what you look at.",
  },
  {
    icon: "mail-outline",
    title: "Contact info",
    subtitle: "Your campus email, and a phone number if you add one. Other students and moderators never see them.",
  },
  {
    icon: "images-outline",
    title: "What you post",
    subtitle: "Your listings, approved events and their photos are public, with your display name.",
  },
  {
    icon: "chatbubbles-outline",
    title: "Your messages",
    subtitle:
      "Kept on our server, not end-to-end encrypted. Moderators see only the last 20 of a conversation that is reported.",
  },
  {
    icon: "key-outline",
    title: "Identifiers and choices",
    subtitle:
      "An account ID, when each device signed in and was last used, and your saves, saved searches, blocks and reports.",
  },
  {
    icon: "phone-portrait-outline",
    title: "Only on this device",
    subtitle: "Your diets, allergens, favorite dishes, drafts and reminders.",
  },
  {
    icon: "trash-outline",
    title: "Yours to delete",
    subtitle: "Delete account, in Profile, says what goes and what stays.",
  },
];

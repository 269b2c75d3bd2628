export default {
  screens: [
    { name: "SignIn", path: "sign-in", title: "Sign in", load: () => import("../../screens/account/SignIn") },
    { name: "Profile", path: "profile", title: "Profile", load: () => import("../../screens/account/Profile") },
    { name: "About", path: "about", title: "About", load: () => import("../../screens/account/About") },
    {
      name: "DisplayName",
      path: "profile/name",
      title: "Your name",
      access: "account",
      load: () => import("../../screens/account/DisplayName"),
    },
    {
      name: "PhoneNumber",
      path: "profile/phone",
      title: "Phone number",
      access: "account",
      load: () => import("../../screens/account/PhoneNumber"),
    },
    {
      name: "DeleteAccount",
      path: "profile/delete",
      title: "Delete account",
      access: "account",
      load: () => import("../../screens/account/DeleteAccount"),
    },
  ],
};

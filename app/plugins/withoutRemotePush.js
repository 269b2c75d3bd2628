const { withEntitlementsPlist } = require("expo/config-plugins");

/** Reminders are local, so the app does not claim the push entitlement that expo-notifications adds. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"];
    return project;
  });

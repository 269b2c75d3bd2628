const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** On Android AsyncStorage stops at 6 MB, which a week of menus for several halls can pass. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = [
      ...project.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: "50" },
    ];
    return project;
  });

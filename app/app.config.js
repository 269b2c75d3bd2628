const { version } = require("./package.json");

module.exports = {
  name: "Belltower",
  slug: "belltower",
  scheme: "belltower",
  version,
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
};

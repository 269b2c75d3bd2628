import expo from "eslint-config-expo/flat.js";
import globals from "globals";

// Each list runs from the top layer down. A folder may import its own layer and those below it.
const APP_LAYERS = [["navigation"], ["screens"], ["components", "session"], ["theme", "utils"]];
const SERVER_LAYERS = [
  ["cli"],
  ["app.js"],
  ["account", "moderation", "backup"],
  ["chat", "imports"],
  ["events", "dining", "market", "campus"],
  ["access", "media"],
  ["jobs", "db", "http", "mail", "settings"],
];

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, above) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: layers
      .slice(0, above + 1)
      .flat()
      .map((name) => `${root}/${name}`),
  }));

const zones = [
  ...oneWay("app/src", APP_LAYERS),
  ...oneWay("server", SERVER_LAYERS),
  { target: "app/src/components", from: "app/src/session" },
  { target: ["server", "domain", "app/src"], from: ["dev", "test", "bench", "scripts"] },
  { target: ["domain", "app/src"], from: "server" },
  { target: ["domain", "server"], from: "app" },
];

export default [
  { ignores: [".data", "app/dist", "app/.expo", "app/android", "app/ios"] },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      react: { version: "19" },
      // Following imports into packages, and trying file endings that we never use, would take most of the time.
      "import/ignore": ["node_modules"],
      "import/resolver": { node: { extensions: [".js", ".jsx"] } },
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/named": "error",
      "import/no-cycle": ["error", { disableScc: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
      "max-lines": ["error", 300],
    },
  },
  { ignores: ["app/src/**", "domain/**"], languageOptions: { globals: globals.node } },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  {
    // These run inside the app, so their packages are the app's.
    files: ["test/app/**", "dev/reminders*.js"],
    settings: { "import/resolver": { node: { paths: [`${import.meta.dirname}/app/node_modules`] } } },
  },
  { files: ["app/public/**"], languageOptions: { globals: globals.serviceworker } },
];

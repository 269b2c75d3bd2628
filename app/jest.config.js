const path = require("node:path");

const tests = path.resolve(__dirname, "../test/app");

// Packages that ship JSX, Flow or ES modules, which Jest cannot run as they are.
const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@?expo",
  "color",
  "standard-navigation",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", tests],
  testMatch: [`${tests}/**/*.test.jsx`],
  modulePaths: ["<rootDir>/node_modules"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: [`${tests}/support/unmount.js`, `${tests}/support/setup.js`],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join("|")})`,
    "/react-native-(reanimated|worklets)/plugin/",
    "/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  // The first render of a run also compiles React Native.
  testTimeout: 120_000,
};

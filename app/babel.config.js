module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    production: { plugins: ["react-native-paper/babel"] },
    // Jest runs CommonJS, where the import() of a lazy screen has to become a require().
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};

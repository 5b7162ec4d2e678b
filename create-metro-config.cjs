const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

/** The production project and the dev project differ only in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getSentryExpoConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: require.resolve("./global.css"),
      configPath: require.resolve("./tailwind.config.ts"),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
};

const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, with each module evaluated at its first use rather than at launch. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Builds inline these values, and the cache would otherwise keep those of an earlier build.
  const publicVariables = Object.entries(process.env).filter(([name]) =>
    name.startsWith("EXPO_PUBLIC_"),
  );
  config.cacheVersion = JSON.stringify(publicVariables.sort());
  return config;
}

module.exports = { createMetroConfig };

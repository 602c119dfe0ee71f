const { getDefaultConfig } = require("expo/metro-config");

/** Expo's defaults, with each module evaluated at its first use rather than at launch. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };

const path = require("node:path");

const { createMetroConfig } = require("../scripts/metro-config.cjs");

const config = createMetroConfig(__dirname);
// The app's source is in the repository root, which is not a workspace and so not watched.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;

const path = require("node:path");

const { createMetroConfig } = require("../scripts/metro-config.cjs");

const config = createMetroConfig(__dirname);
// The app's source is in the repository root, which is not a workspace and so not watched.
config.watchFolders = [path.dirname(__dirname)];
// Metro's default on two cores is a single worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);
// Only the browser tests export this project, and compression is the slow part of minifying.
config.transformer.minifierConfig = { ...config.transformer.minifierConfig, compress: false };

module.exports = config;

const { createMetroConfig } = require("./scripts/metro-config.cjs");

module.exports = createMetroConfig(__dirname);

const { expo } = require("../app.json");

// Paths in app.json are relative to the repository root.
const icon = `../${expo.icon}`;
const plugins = expo.plugins.map((plugin) =>
  String(plugin).startsWith("./") ? `../${plugin}` : plugin,
);

// The routes are not in this project, so `npm run typecheck` generates their types.
const experiments = { ...expo.experiments, typedRoutes: false };

module.exports = { ...expo, icon, plugins, experiments, web: { ...expo.web, favicon: icon } };

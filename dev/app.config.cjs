const { expo } = require("../app.json");

// Asset paths in app.json are relative to the repository root.
const icon = `../${expo.icon}`;

// The routes are not in this project, so `npm run typecheck` generates their types.
const experiments = { ...expo.experiments, typedRoutes: false };

module.exports = { ...expo, icon, experiments, web: { ...expo.web, favicon: icon } };

const { expo } = require("../app.json");

// Asset paths in app.json are relative to the repository root.
const icon = `../${expo.icon}`;

module.exports = { ...expo, icon, web: { ...expo.web, favicon: icon } };

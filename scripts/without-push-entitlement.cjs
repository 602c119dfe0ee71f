const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications always adds, and that local notifications do
 * not need. Mods run in reverse order, so app.json lists this plugin before that one.
 */
module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults["aps-environment"];
    return config;
  });
};

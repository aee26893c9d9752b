const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for the push entitlement, which local reminders do not use. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

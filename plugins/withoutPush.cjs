const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications asks for push, which we never use. Plugins run last first, so
 * list it first.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};

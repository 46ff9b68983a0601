const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-notifications adds. Mods run in reverse, so list it first. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

module.exports = withoutPushEntitlement;

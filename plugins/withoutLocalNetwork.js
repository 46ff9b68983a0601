const { withInfoPlist } = require('expo/config-plugins');

/** Removes the Info.plist keys that let a development build reach Metro. List it first. */
const withoutLocalNetwork = (config) =>
  withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSAppTransportSecurity;
    delete plistConfig.modResults.NSBonjourServices;
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    return plistConfig;
  });

module.exports = withoutLocalNetwork;

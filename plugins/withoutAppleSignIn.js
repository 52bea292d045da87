const { withEntitlementsPlist } = require('expo/config-plugins');

/** Expo adds the entitlement whenever the package is installed, and a free developer account can't sign with it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['com.apple.developer.applesignin'];
    return mod;
  });

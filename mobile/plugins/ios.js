const { IOSConfig, withEntitlementsPlist, withXcodeProject } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets both claim remote push, which local notifications don't need
 * and a free Apple account can't sign.
 */
exports.withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** With a source map beside it, Hermes leaves a third of the bundle out. Android's build has one. */
exports.withSourceMap = (config) =>
  withXcodeProject(config, (ios) => {
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(ios.modResults, {
      buildConfiguration: 'Release',
    });
    buildSettings.SOURCEMAP_FILE = '"$(SRCROOT)/main.jsbundle.map"';
    return ios;
  });

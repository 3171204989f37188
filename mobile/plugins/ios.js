const {
  IOSConfig,
  withEntitlementsPlist,
  withPodfile,
  withXcodeProject,
} = require('expo/config-plugins');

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

const RUBY_CHECK = `if Gem::Version.new(RUBY_VERSION) < Gem::Version.new('2.7')
  abort "CocoaPods runs on Ruby #{RUBY_VERSION}, where Expo leaves out the barcode scanner. " +
    "Install it with Ruby 2.7 or later (brew install cocoapods), and run pod install again."
end
`;

/**
 * Expo's autolinking uses `filter_map`, which macOS's own Ruby 2.6 lacks. It then only warns, and
 * builds an app whose camera never scans.
 */
exports.withRubyCheck = (config) =>
  withPodfile(config, (podfile) => {
    const { contents } = podfile.modResults;
    if (!contents.includes(RUBY_CHECK)) podfile.modResults.contents = `${RUBY_CHECK}\n${contents}`;
    return podfile;
  });

const { version } = require('./package.json');
const { withLargerStorage, withOptionalCamera, withReleaseSigning } = require('./plugins/android');
const { withoutRemotePush, withRubyCheck, withSourceMap } = require('./plugins/ios');
const { privacyManifest } = require('./plugins/privacy');
const texts = require('./plugins/texts');
const { androidStrings, widgetPlugins } = require('./plugins/widgets');

const appId = process.env.APP_ID ?? 'eu.packagingtracker.app';
const buildNumber = process.env.BUILD_NUMBER || '1';
// Google Play takes up to 2,100,000,000.
if (!/^[1-9]\d*$/.test(buildNumber) || Number(buildNumber) > 2.1e9) {
  throw new Error(
    `BUILD_NUMBER must be a whole number from 1 to 2100000000, not "${buildNumber}".`,
  );
}

const green = '#047857';
const darkGreen = '#065F46';

const permissionTexts = ({ camera, photos, faceId }) => ({
  NSCameraUsageDescription: camera,
  NSPhotoLibraryUsageDescription: photos,
  NSFaceIDUsageDescription: faceId,
});

module.exports = {
  name: 'Packaging Tracker',
  slug: 'packaging-tracker',
  scheme: 'packagingtracker',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(texts).map(([language, words]) => [
      language,
      { ios: permissionTexts(words), android: androidStrings(words) },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    privacyManifests: privacyManifest,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts(texts.en),
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    // A backup would carry company data off the device, and secrets that can't be decrypted.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: green,
    },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these on behalf of features that the app doesn't use.
    blockedPermissions: [
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: green },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  // Of two plugins that change the same file, the one listed first has the last word.
  plugins: [
    withLargerStorage,
    withOptionalCamera,
    withReleaseSigning,
    withoutRemotePush,
    withRubyCheck,
    withSourceMap,
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    ['expo-localization', { supportedLocales: Object.keys(texts) }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: green,
        dark: { image: './assets/mark.png', backgroundColor: darkGreen },
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-notifications', { icon: './assets/notification.png', color: green }],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-pdf',
    ...widgetPlugins(appId),
  ],
};

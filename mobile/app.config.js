const { withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');
const widgetPlugins = require('./widgets/plugins');

const appId = process.env.APP_ID ?? 'eu.packagingtracker.app';
const languages = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'pt'];
const green = '#047857';
const cameraPermission = 'The camera scans packaging labels and takes photos for a SKU’s file.';

/** Android caps AsyncStorage at 6 MB, which a large portfolio outgrows. */
const withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: '256' },
    ];
    return gradle;
  });

module.exports = withLargerStorage({
  name: 'Packaging Tracker',
  slug: 'packaging-tracker',
  scheme: 'packagingtracker',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // A backup would carry company data off the device, and secrets that can't be decrypted.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: green,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // expo-screen-capture asks for this to watch for screenshots, which the app never does.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: green },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    ['expo-localization', { supportedLocales: languages }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: green }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Pick a packaging photo to attach to a SKU’s file.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the app.' }],
    ['expo-notifications', { icon: './assets/mark.png', color: green }],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ...widgetPlugins(appId),
  ],
});

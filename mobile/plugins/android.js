const {
  withAndroidManifest,
  withAppBuildGradle,
  withGradleProperties,
} = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB, which a large portfolio outgrows. */
exports.withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== key),
      { type: 'property', key, value: '256' },
    ];
    return gradle;
  });

/** The camera permission would otherwise hide the app in the store from devices without one. */
exports.withOptionalCamera = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return android;
  });

const RELEASE_KEY = `signingConfigs {
        release {
            if (System.getenv('ANDROID_KEYSTORE')) {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }`;
const RELEASE_SIGNING =
  "signingConfig = System.getenv('ANDROID_KEYSTORE') ? signingConfigs.release : null";
const DEBUG_KEY_IN_RELEASE = /(\brelease \{\s*)(?:\/\/.*\s*)*signingConfig signingConfigs\.debug/;

/**
 * Expo's template signs a release with a debug key that everybody has. Gradle reads the real one
 * from its environment, so no secret is written into the project. Without one it signs nothing.
 */
exports.withReleaseSigning = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const { contents } = gradle.modResults;
    if (contents.includes(RELEASE_SIGNING)) return gradle;
    if (!DEBUG_KEY_IN_RELEASE.test(contents)) {
      throw new Error('app/build.gradle has changed, and its release signing could not be set.');
    }
    gradle.modResults.contents = contents
      .replace(DEBUG_KEY_IN_RELEASE, `$1${RELEASE_SIGNING}`)
      .replace('signingConfigs {', RELEASE_KEY);
    return gradle;
  });

const { withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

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

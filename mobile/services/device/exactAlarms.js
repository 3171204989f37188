import { Linking, Platform } from 'react-native';

const ANDROID_14 = 34;

/** From Android 14 an app starts without exact alarms, and expo-notifications can't tell if it has them. */
export const exactAlarms = {
  needAllowing: () => Platform.OS === 'android' && Platform.Version >= ANDROID_14,

  // Some makers leave that page out. The app's own settings hold the same switch.
  openSetting: () =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
      Linking.openSettings(),
    ),
};

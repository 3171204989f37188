import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * The system takes its picture before JavaScript can draw a cover, so it has to be told ahead.
 * Android's only means is the secure flag, which also refuses screenshots.
 */
export function hideFromAppSwitcher(hidden) {
  if (Platform.OS === 'ios') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return hidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

let blurred = false;
let claims = 0;

async function blur(hidden) {
  if (hidden === blurred) return;
  blurred = hidden;
  if (hidden) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
}

// A recreated activity has lost the flag, and the library sets it again only for a new key.
async function flagSecure(hidden) {
  const previous = `lock-${claims++}`;
  if (hidden) await ScreenCapture.preventScreenCaptureAsync(`lock-${claims}`);
  await ScreenCapture.allowScreenCaptureAsync(previous);
}

/**
 * The system takes its picture before JavaScript can draw a cover, so it has to be told ahead.
 * Android's only means is the secure flag, which also refuses screenshots.
 */
export const hideFromAppSwitcher = Platform.OS === 'ios' ? blur : flagSecure;

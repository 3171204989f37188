import { Platform } from 'react-native';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

/** Passwords and tokens travel in the clear only in development, or when they stay on the device. */
export const isSafeAddress = (url, development) =>
  url.startsWith('https://') || LOOPBACK.test(url) || (development && url.startsWith('http://'));

const ownOrigin = Platform.OS === 'web' ? window.location.origin : '';

export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL || ownOrigin).replace(/\/+$/, '');

export const serverUrlIsSafe = isSafeAddress(serverUrl, __DEV__);

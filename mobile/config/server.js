import { Platform } from 'react-native';
import { create } from 'zustand';

const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/;

/** Passwords and tokens travel in the clear only in development, or when they stay on the device. */
export const isSafeAddress = (url, development) =>
  url.startsWith('https://') || LOOPBACK.test(url) || (development && url.startsWith('http://'));

const ownOrigin = Platform.OS === 'web' ? window.location.origin : '';

/** Empty in a build that serves any company, whose sign-in asks for the address. */
export const builtInServer = (process.env.EXPO_PUBLIC_SERVER_URL || ownOrigin).replace(/\/+$/, '');

/** Only services/session changes `url`. An invitation's link proposes `invited` and `email`. */
export const useServerStore = create(() => ({ url: builtInServer, invited: null, email: '' }));

export const serverUrl = () => useServerStore.getState().url;

/** An address as people are shown it. One that isn't encrypted keeps its `http://`. */
export const hostOf = (url) => url.replace(/^https:\/\//, '');

// Plain letters only, so that the host that is shown can't pass for another.
const ADDRESS = /^(https?:\/\/)?([a-z\d][a-z\d.-]*)(:\d{1,5})?((?:\/[\w.~-]+)*)\/*(?:[?#].*)?$/i;
const OWN_PAGES = /\/(app|manage)(\/.*)?$/;

/**
 * The server that someone means by a host name, or by a pasted address of its app or website. Gives
 * null for text that is no address, and for one that is not HTTPS.
 */
export function serverAddressIn(text, development = __DEV__) {
  const [, scheme = 'https://', host, port = '', path] = text.trim().match(ADDRESS) ?? [];
  if (!host) return null;
  const origin = `${scheme}${host}${port}`.toLowerCase().replace(/^(https:.*):443$/, '$1');
  if (!development && !origin.startsWith('https://')) return null;
  return origin + path.replace(OWN_PAGES, '');
}

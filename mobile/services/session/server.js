import { randomUUID } from 'expo-crypto';

import {
  builtInServer,
  hostOf,
  serverAddressIn,
  serverUrl,
  useServerStore,
} from '../../config/server';
import { i18n } from '../../localization';
import { useConnectionStore } from '../../stores/connection';
import { useSessionStore } from '../../stores/session';
import { ApiError } from '../api/errors';
import { forgetAllTokens, setTokensAside } from '../api/tokens';
import { answersAt } from '../api/transport';
import { storage } from '../device/storage';

const CHOSEN = 'server';
// Each server knows the device by an id of its own.
const DEVICE = 'device@';
const SESSION = 'session@';

export const sessionKey = () => SESSION + serverUrl();

async function serversWith(prefix) {
  const keys = await storage.keys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** After an update from a build that had its address built in, the app stays with that server. */
async function lastServer() {
  const chosen = await storage.get(CHOSEN);
  if (chosen) return chosen;
  const used = [...(await serversWith(SESSION)), ...(await serversWith(DEVICE))];
  return used.find(Boolean) ?? '';
}

/** Settles which server the app talks to, and gives the device's id there. */
export async function restoreServer() {
  const url = builtInServer || (await lastServer());
  useServerStore.setState({ url });
  const known = await storage.get(DEVICE + url);
  if (known) return known;
  // iOS keeps the keychain after an uninstall: a new install must not inherit its tokens.
  const deviceId = randomUUID();
  await Promise.allSettled([forgetAllTokens(), storage.set(DEVICE + url, deviceId)]);
  return deviceId;
}

export const isCurrentServer = (address) => serverAddressIn(serverUrl()) === address;

/** Makes `address`, from `serverAddressIn`, the app's server. Only while nobody is signed in. */
export async function chooseServer(address) {
  const refuse = (reason) =>
    new ApiError({ message: i18n.t(`account:server.${reason}`, { host: hostOf(address) }) });
  if (!(await answersAt(address))) throw refuse('notFound');
  // Unsent photos are filed under the address as it was first written.
  const earlier = await serversWith(DEVICE);
  const url = earlier.find((each) => serverAddressIn(each) === address) ?? address;
  const deviceId = (await storage.get(DEVICE + url)) ?? randomUUID();
  if (builtInServer || useSessionStore.getState().status !== 'signedOut') {
    throw refuse('signOutFirst');
  }
  await setTokensAside();
  await storage.set(DEVICE + url, deviceId);
  await storage.set(CHOSEN, url);
  useServerStore.setState({ url });
  useSessionStore.setState({ deviceId, endedByServer: false });
  useConnectionStore.setState({ serverAnswers: true });
}

const INVITATION = /^(?:packagingtracker:)?\/*sign-in\/?\?([^#]*)/;

/** Whether `link` is an invitation's. The server that it names waits for the user to confirm it. */
export function takeInvitation(link) {
  const [, query] = link.match(INVITATION) ?? [];
  if (query === undefined) return false;
  const params = new URLSearchParams(query);
  useServerStore.setState({ invited: params.get('server'), email: params.get('email') ?? '' });
  return true;
}

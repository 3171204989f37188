import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { confirm } from '../../stores/confirm';
import { useSessionStore } from '../../stores/session';
import { refusal, standInServer } from '../../testing/stand-in-server';
import { api, bindSession } from '../api/client';
import { forgetAllTokens, revokeRetiredTokens } from '../api/tokens';
import { storage } from '../device/storage';
import { userScope, workspaceScope } from '../scope';
import { chooseWorkspace, loadWorkspaces, restoreSession, signIn, signOut } from './index';

const lostConnection = () => {
  throw new Error('Network Error');
};
const status = () => useSessionStore.getState().status;
const settle = () => new Promise((resolve) => setTimeout(resolve));
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let routes;
let calls;
let issued;
const callsTo = (route) => calls.filter((call) => call.route === route);
const newTokens = () => ({ accessToken: `access-${++issued}`, refreshToken: `refresh-${issued}` });
const expireAccessToken = () => (issued += 1);

async function relaunch() {
  bindSession(null);
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession();
}

beforeEach(async () => {
  issued = 0;
  routes = {
    'POST /auth/login': ({ body }) => ({ ...newTokens(), user: { id: body.email } }),
    'POST /auth/refresh': newTokens,
    'POST /auth/logout': () => ({ status: 204 }),
    'GET /data': ({ headers }) =>
      headers.Authorization === `Bearer access-${issued}` ? { ok: true } : refusal(401),
  };
  calls = standInServer(routes);
  await Promise.all([AsyncStorage.clear(), forgetAllTokens()]);
  await relaunch();
  await signIn({ email: 'ana', password: 'secret' });
  await chooseWorkspace('w1');
});

describe('a sign-in', () => {
  beforeEach(signOut);
  afterEach(() => storage.set.mockRestore());

  it('is stored before it shows, so that closing the app then keeps it', async () => {
    const { set } = storage;
    const statusOnceStored = [];
    jest.spyOn(storage, 'set').mockImplementation(async (key, value) => {
      await set(key, value);
      if (value.user) statusOnceStored.push(status());
    });
    await signIn({ email: 'ana', password: 'secret' });
    expect(statusOnceStored).toEqual(['signedOut']);
    await relaunch();
    expect(status()).toBe('signedIn');
  });

  it('works on a full disk', async () => {
    jest.spyOn(storage, 'set').mockRejectedValue(new Error('The disk is full'));
    await signIn({ email: 'ana', password: 'secret' });
    expect(status()).toBe('signedIn');
    expect(await api.get('/data')).toEqual({ ok: true });
  });
});

describe('tokens', () => {
  it('are never in plain storage, and the keychain is readable after first unlock', async () => {
    expect(await everythingStored()).not.toMatch(/access-|refresh-|secret/);
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      expect.not.stringContaining('access-'),
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    );
  });

  it('are refreshed once for calls that fail together', async () => {
    expireAccessToken();
    const replies = await Promise.all([1, 2, 3].map(() => api.get('/data')));
    expect(replies).toEqual([{ ok: true }, { ok: true }, { ok: true }]);
    expect(callsTo('POST /auth/refresh')).toHaveLength(1);
  });

  it('are offered again when the reply to a refresh is lost', async () => {
    expireAccessToken();
    routes['POST /auth/refresh'] = lostConnection;
    await expect(api.get('/data')).rejects.toMatchObject({ refused: false });
    routes['POST /auth/refresh'] = newTokens;
    await api.get('/data');
    const offered = callsTo('POST /auth/refresh').map(({ body }) => body.refreshToken);
    expect(offered).toEqual(['refresh-1', 'refresh-1']);
  });
});

describe('the session survives', () => {
  it.each([
    ['a lost connection', lostConnection],
    ['a server error', () => refusal(500)],
    ['a rate limit', () => refusal(429)],
    ["a captive portal's page", () => ({ status: 200, data: '<html>Hotel Wi-Fi</html>' })],
    ["a captive portal's JSON", () => ({ captive: true })],
    ["a proxy's own 401", () => ({ status: 401, data: '<html>Log in</html>' })],
  ])('%s during a refresh', async (_, reply) => {
    expireAccessToken();
    routes['POST /auth/refresh'] = reply;
    await expect(api.get('/data')).rejects.toThrow('The server can’t be reached');
    await relaunch();
    expect(status()).toBe('signedIn');
    routes['POST /auth/refresh'] = newTokens;
    expect(await api.get('/data')).toEqual({ ok: true });
  });

  it('a route that says 401 although the refresh worked', async () => {
    routes['GET /data'] = () => refusal(401);
    await expect(api.get('/data')).rejects.toMatchObject({ status: 401 });
    expect(status()).toBe('signedIn');
    expect(callsTo('GET /data')).toHaveLength(2);
  });

  it('a keychain that is locked', async () => {
    await relaunch();
    await settle();
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    await expect(api.get('/data')).rejects.toThrow();
    expect(status()).toBe('signedIn');
    expect(await api.get('/data')).toEqual({ ok: true });
  });
});

describe('the session ends', () => {
  const storeSome = () =>
    Promise.all([
      storage.set(`${workspaceScope()}list`, 'cached list'),
      storage.set(`${userScope()}unsent/photos`, 'queued photo'),
    ]);

  it('on a refused refresh, keeping unsent work whoever signs in next', async () => {
    await storeSome();
    expireAccessToken();
    routes['POST /auth/refresh'] = () => refusal(401);
    await expect(api.get('/data')).rejects.toMatchObject({ refused: false });
    await relaunch();
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', endedByServer: true });
    expect(await everythingStored()).not.toContain('cached list');
    expect(await everythingStored()).toContain('queued photo');

    await signIn({ email: 'ben', password: 'secret' });
    await signOut();
    await signIn({ email: 'ana', password: 'secret' });
    expect(await storage.get(`${userScope()}unsent/photos`)).toBe('queued photo');
  });

  it('and takes an open question with it', async () => {
    const question = confirm({ title: 'Delete this photo?' });
    await signOut();
    expect(await question).toBe(false);
  });

  it('when the secret is gone, as after restoring the app onto another phone', async () => {
    await forgetAllTokens();
    await relaunch();
    await expect(api.get('/data')).rejects.toThrow();
    expect(status()).toBe('signedOut');
  });

  it('with a reinstall, although the keychain outlives it', async () => {
    await AsyncStorage.clear();
    await relaunch();
    expect(status()).toBe('signedOut');
    expect(await SecureStore.getItemAsync('credential')).toBeNull();
  });

  it('at once when signing out offline, and on the server when the network returns', async () => {
    await storeSome();
    routes['POST /auth/logout'] = lostConnection;
    await signOut();
    await settle();
    expect(status()).toBe('signedOut');
    expect(await everythingStored()).not.toMatch(/ana(?!\|unsent\/)|cached list/);
    expect(await everythingStored()).toContain('queued photo');

    const revoked = [];
    routes['POST /auth/logout'] = ({ body }) => revoked.push(body.refreshToken) && { status: 204 };
    await revokeRetiredTokens();
    await revokeRetiredTokens();
    expect(revoked).toEqual(['refresh-1']);
  });

  it("without a late refusal of it ending the next user's session", async () => {
    let answer;
    expireAccessToken();
    routes['POST /auth/refresh'] = () => new Promise((resolve) => (answer = resolve));
    const late = api.get('/data').catch((error) => error);
    await settle();
    await signOut();
    await signIn({ email: 'ben', password: 'secret' });
    answer(refusal(401));
    await late;
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', user: { id: 'ben' } });
    expect(await api.get('/data')).toEqual({ ok: true });
  });
});

describe('removal from a workspace', () => {
  beforeEach(async () => {
    await storage.set(`${workspaceScope('w1')}list`, 'first company');
    await storage.set(`${workspaceScope('w2')}list`, 'second company');
  });

  it('wipes that workspace alone, as soon as a call is refused', async () => {
    routes['GET /data'] = () => refusal(403, 'not_a_member');
    await expect(api.get('/data')).rejects.toMatchObject({ status: 403 });
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', workspaceId: null });
    expect(await everythingStored()).not.toContain('first company');
    expect(await everythingStored()).toContain('second company');
  });

  it('is noticed for a workspace that is not the active one', async () => {
    for (const ids of [['w1', 'w2'], ['w1']]) {
      routes['GET /workspaces'] = () => ({ items: ids.map((id) => ({ id })), nextCursor: null });
      await loadWorkspaces();
    }
    expect(await everythingStored()).toContain('first company');
    expect(await everythingStored()).not.toContain('second company');
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { redirectSystemPath } from '../../app/+native-intent';
import { serverUrl, useServerStore } from '../../config/server';
import { useSessionStore } from '../../stores/session';
import { api, bindSession } from '../api/client';
import { forgetAllTokens, revokeRetiredTokens } from '../api/tokens';
import { http } from '../api/transport';
import { storage } from '../device/storage';
import { waitingPhotos } from '../photos/queue';
import { restoreSession, signIn, signOut } from './index';
import { chooseServer } from './server';

// A build for the stores, with no address of its own.
jest.mock('../../config/server', () => ({
  ...jest.requireActual('../../config/server'),
  builtInServer: '',
}));

const [NORTH, SOUTH] = ['https://north.example', 'https://south.example'];
const ANA = { email: 'ana', password: 'secret' };

let calls;
let away;

const secretsSentTo = (server) =>
  calls
    .filter(({ baseURL }) => baseURL === server)
    .map(({ data, headers }) => `${data} ${headers}`);

async function relaunch() {
  bindSession(null);
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession();
}

beforeEach(async () => {
  calls = [];
  away = new Set(['https://nowhere.example']);
  // Both know Ana by one id, as a server does that was restored from the other's backup.
  http.defaults.adapter = async (config) => {
    if (away.has(config.baseURL)) throw new Error('Network Error');
    calls.push(config);
    const token = `token of ${config.baseURL}`;
    const data = { sandbox: false, accessToken: token, refreshToken: token, user: { id: 'ana' } };
    return { config, data, status: config.url === '/auth/logout' ? 204 : 200 };
  };
  await Promise.all([AsyncStorage.clear(), forgetAllTokens()]);
});

describe('a new install', () => {
  beforeEach(relaunch);

  it('has no server until one answers at the address given, and then remembers it', async () => {
    await expect(chooseServer('https://nowhere.example')).rejects.toThrow(/nowhere\.example/);
    expect([serverUrl(), calls]).toEqual(['', []]);
    await chooseServer(NORTH);
    await signIn(ANA);
    await relaunch();
    await api.get('/me');
    expect(calls.at(-1).baseURL).toBe(NORTH);
  });

  it('changes its server only while signed out', async () => {
    await chooseServer(NORTH);
    await signIn(ANA);
    await expect(chooseServer(SOUTH)).rejects.toThrow(/sign out/);
    expect(serverUrl()).toBe(NORTH);
  });

  it('keeps one server’s tokens and unsent photos from the next', async () => {
    await chooseServer(NORTH);
    await signIn(ANA);
    await storage.set(`${NORTH}|ana|unsent/photos`, [{ id: 'p1' }]);
    away.add(NORTH);
    await signOut();

    await chooseServer(SOUTH);
    await signIn(ANA);
    await revokeRetiredTokens();
    expect(await waitingPhotos('ana')).toEqual([]);
    expect(secretsSentTo(SOUTH).join()).not.toContain('north');

    away.delete(NORTH);
    await revokeRetiredTokens();
    expect(secretsSentTo(NORTH).at(-1)).toContain(`token of ${NORTH}`);
    await signOut();
    await chooseServer(NORTH);
    expect(await waitingPhotos('ana')).toHaveLength(1);
  });
});

describe('an update from release 1.0, which had its address built in', () => {
  const BUILT_IN = 'https://North.example:443';

  beforeEach(async () => {
    await storage.set(`device@${BUILT_IN}`, 'd1');
    await storage.set(`${BUILT_IN}|ana|unsent/photos`, [{ id: 'p1' }]);
  });

  it('stays signed in there, with its unsent photos', async () => {
    await storage.set(`session@${BUILT_IN}`, { user: { id: 'ana' }, workspaceId: 'w1' });
    await SecureStore.setItemAsync('credential', '{"userId":"ana","refreshToken":"old"}');
    await relaunch();
    await api.get('/me');
    expect(calls[0]).toMatchObject({ baseURL: BUILT_IN, data: '{"refreshToken":"old"}' });
    expect(await waitingPhotos('ana')).toHaveLength(1);
  });

  it('finds them again after a visit to another server, which is sent no old token', async () => {
    await SecureStore.setItemAsync('to-revoke', '["old"]');
    away.add(BUILT_IN);
    await relaunch();
    expect(serverUrl()).toBe(BUILT_IN);
    await chooseServer(SOUTH);
    await revokeRetiredTokens();
    expect(secretsSentTo(SOUTH).join()).not.toContain('old');
    await chooseServer(NORTH);
    expect(await waitingPhotos('ana')).toHaveLength(1);
  });
});

it('takes an invitation’s link for a proposal, and any other for a screen', async () => {
  await relaunch();
  const path = `packagingtracker://sign-in?server=${encodeURIComponent(NORTH)}&email=ana%2B1%40north.example`;
  expect([true, false].map((initial) => redirectSystemPath({ path, initial }))).toEqual([
    '/',
    null,
  ]);
  expect(useServerStore.getState()).toEqual({
    url: '',
    invited: NORTH,
    email: 'ana+1@north.example',
  });
  expect(redirectSystemPath({ path: 'packagingtracker://deadlines' })).toContain('deadlines');
});

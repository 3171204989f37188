import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import { skus } from '../api/skus';
import { storage } from '../device/storage';
import { loadPortfolio } from './sync';

jest.mock('../api/skus', () => ({ skus: { changes: jest.fn() } }));

const queryKey = ['scope|', 'portfolio'];
const sku = (number, name = 'Jar') => ({
  id: `id-${number}`,
  code: `S-${number}`,
  name,
  markets: ['DE'],
  gtins: [],
});
const page = (items, syncToken, removed = []) => ({ items, removed, syncToken, nextCursor: null });
const many = Array.from({ length: 200 }, (_, number) => sku(number));

let client;
const relaunch = () =>
  (client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }));
const load = () =>
  client.fetchQuery({ queryKey, queryFn: loadPortfolio, structuralSharing: false });
const lastAsked = () => skus.changes.mock.lastCall[0];

async function heldOffline() {
  relaunch();
  skus.changes.mockRejectedValueOnce(new ApiError());
  await expect(load()).rejects.toThrow();
  return client.getQueryData(queryKey)?.skus;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  relaunch();
  skus.changes
    .mockResolvedValueOnce({ items: many.slice(0, 150), removed: [], nextCursor: 'more' })
    .mockResolvedValueOnce(page(many.slice(150), 't1'));
  await load();
});

it('shows every page again after a relaunch with no network', async () => {
  expect(await heldOffline()).toEqual(many);
  expect(lastAsked().since).toBe('t1');
});

it('rewrites only the chunks that a change touches', async () => {
  const set = jest.spyOn(storage, 'set');
  skus.changes.mockResolvedValueOnce(page([sku(7, 'Tin')], 't2', ['id-8']));
  await load();
  expect(set.mock.calls.filter(([key]) => key.includes('portfolio/'))).toHaveLength(2);
  set.mockRestore();

  const held = await heldOffline();
  expect(held).toHaveLength(199);
  expect(held[7]).toEqual(sku(7, 'Tin'));
});

it('starts afresh when the server no longer knows the token', async () => {
  skus.changes
    .mockRejectedValueOnce(new ApiError({ status: 410 }))
    .mockResolvedValueOnce(page([sku(1)], 'restored'));
  expect((await load()).skus).toEqual([sku(1)]);
  expect(lastAsked().since).toBeUndefined();
  expect(await heldOffline()).toEqual([sku(1)]);
});

it('never shows part of a list: with a chunk missing, it asks for everything', async () => {
  await storage.remove('scope|portfolio/3');
  expect(await heldOffline()).toBeUndefined();
  expect(lastAsked().since).toBeUndefined();
});

it('loses no change to a write that failed on a full disk', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  skus.changes.mockResolvedValueOnce(page([sku(7, 'Tin')], 't2'));
  expect((await load()).skus[7].name).toBe('Tin');
  skus.changes.mockResolvedValueOnce(page([], 't2'));
  await load();
  expect((await heldOffline())[7].name).toBe('Tin');
});

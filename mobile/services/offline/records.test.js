import AsyncStorage from '@react-native-async-storage/async-storage';

import { system } from '../../testing/fakeFileSystem';
import { signedInPhone } from '../../testing/signedInPhone';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { keys } from '../keys';
import { dropOutdated } from '../portfolio/outdated';
import { queryClient } from '../queries';
import { workspaceKey, workspaceScope } from '../scope';
import { chooseWorkspace } from '../session';
import { activeCache } from './cache';
import { hasFile } from './content';
import { loadDetail, readDetail, releaseDetails, saveDetail } from './details';
import { keepInStep } from './keeper';
import { requestsAbout, requestsIn, requestStore } from './requests';

const request = (id, facts) => ({ id, partKey: 'cap', state: 'sent', sentAt: id, ...facts });
const jar = (facts) => ({
  id: 'jar',
  revision: 1,
  components: [{ partKey: 'cap' }],
  documents: [],
  requests: [request('r1')],
  ...facts,
});

let phone;
let cache;
let routes;

/** The same workspace, as the app finds it when it starts again. */
const relaunched = () => ({ ...cache });
const everythingStored = async () =>
  JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    system.files().map((path) => String(system.entries.get(path))),
  ]);

async function storedRequests() {
  await requestStore(cache).saved();
  const store = requestStore(relaunched());
  await store.ready;
  return requestsIn(store.state.getState().copies);
}

const open = (id) =>
  queryClient.fetchQuery({
    queryKey: workspaceKey(...keys.sku(id)),
    queryFn: (context) => loadDetail(cache, id, context),
    staleTime: 0,
  });

beforeEach(async () => {
  routes = { 'GET /skus/jar': () => jar({ name: 'Honey jar' }) };
  phone = await signedInPhone(routes);
  cache = activeCache();
});

describe('a request', () => {
  it('is stored once, however many SKUs and lists bring it', async () => {
    const requests = [request('r1', { message: 'For our file' })];
    await saveDetail(cache, jar({ requests }), 1);
    await saveDetail(cache, jar({ id: 'tin', requests }), 2);
    await requestStore(cache).put(requests, 3);
    expect(await storedRequests()).toEqual(requests);
    expect((await everythingStored()).match(/For our file/g)).toHaveLength(1);
  });

  it('shows its new state on its SKU, and is not undone by a slower reply', async () => {
    const store = requestStore(cache);
    await store.put([request('r1', { state: 'cancelled' }), request('r2', { partKey: 'lid' })], 20);
    await saveDetail(cache, jar(), 10);
    expect(requestsAbout(jar(), store.state.getState().copies)).toMatchObject([
      { id: 'r1', state: 'cancelled' },
    ]);
  });

  it('goes when the whole list lacks it, unless it was sent since', async () => {
    const store = requestStore(cache);
    await store.put([request('listed'), request('lost')], 10);
    await store.put([request('new')], 30);
    await store.completeList(new Set(['listed']), 20);
    expect((await storedRequests()).map(({ id }) => id).sort()).toEqual(['listed', 'new']);
  });
});

describe('a SKU', () => {
  it('is stored once when it is both opened and kept, and outlasts being kept', async () => {
    await open('jar');
    await saveDetail(cache, jar({ name: 'Honey jar', revision: 2 }), Date.now());
    expect(queryClient.getQueryData(workspaceKey(...keys.sku('jar'))).revision).toBe(2);
    expect((await everythingStored()).match(/Honey jar/g)).toHaveLength(1);
    await releaseDetails(cache, ['jar']);
    expect((await readDetail(cache, 'jar')).sku.revision).toBe(2);
  });

  it('leaves no copy once it is archived, and takes the stored plan with it', async () => {
    await open('jar');
    for (const key of [keys.actionPlan(null), keys.skuHistory('jar'), keys.deadlines]) {
      await storage.set(`tanstack-query-${JSON.stringify(workspaceKey(...key))}`, key[0]);
    }
    await dropOutdated(cache, { scope: workspaceScope(), removed: ['jar'] });
    expect(queryClient.getQueryData(workspaceKey(...keys.sku('jar')))).toBeUndefined();
    expect((await everythingStored()).match(/Honey jar|history|action-plan/)).toBeNull();
    expect(await everythingStored()).toContain('deadlines');
  });
});

// What release 1.0 leaves on a phone: add a fixture for a new format, and never edit this one.
it('opens what release 1.0 kept offline, with no connection and no new download', async () => {
  const file = phone.publish('The declaration', { status: 'current' });
  const sku = jar({ documents: [file] });
  const prefix = 'https://tracker.example|ana|w2|documents';
  const held = { jar: { revision: 1, files: { [file.fileKey]: file.bytes } } };
  await storage.set(`${prefix}/choices`, [{ type: 'skus', ids: ['jar'] }]);
  await storage.set(`${prefix}/held`, held);
  await files.writeText(`documents/ana/w2/content/${file.fileKey}`, 'The declaration');
  await files.writeText('documents/ana/w2/details/jar.json', JSON.stringify({ sku, fetchedAt: 7 }));
  system.updateApp();
  await chooseWorkspace('w2');
  cache = activeCache();
  await cache.ready;

  const { signal } = new AbortController();
  const wanted = new Map([['jar', sku]]);
  await keepInStep(cache, { wanted, online: false, signal, isOutdated: () => false });
  routes['GET /skus/jar'] = () => ({ status: 400 });
  await expect(open('jar')).rejects.toThrow();

  expect(queryClient.getQueryState(workspaceKey(...keys.sku('jar')))).toMatchObject({
    data: { documents: [file] },
    dataUpdatedAt: 7,
  });
  expect(await storedRequests()).toEqual(sku.requests);
  expect([await hasFile(cache, file), phone.downloads]).toEqual([true, []]);
  expect(cache.store.getState().progress).toMatchObject({ done: 1, total: 1 });
});

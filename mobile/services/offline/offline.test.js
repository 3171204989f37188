import AsyncStorage from '@react-native-async-storage/async-storage';

import { system } from '../../testing/fakeFileSystem';
import { signedInPhone } from '../../testing/signedInPhone';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { chooseWorkspace, signOut } from '../session';
import { activeCache, cacheOf } from './cache';
import { withChoice, withoutChoice } from './choices';
import { hasFile, obtainFile } from './content';
import { readDetail } from './details';
import { keepInStep } from './keeper';
import { clearOpened, noteOpened, OPENED_BYTES_LIMIT } from './space';

const SPARE_BYTES = 20e6;
const never = () => new Promise(() => {});

let phone;
let cache;
let skus;

const publishSku = (id, revision, ...texts) => {
  const documents = texts.map((text) => phone.publish(text, { status: 'current' }));
  skus.set(id, { id, revision, documents });
  return documents;
};

async function keep(ids = [...skus.keys()]) {
  await cache.ready;
  const wanted = new Map(ids.map((id) => [id, skus.get(id)]));
  const { signal } = new AbortController();
  await keepInStep(cache, {
    wanted,
    online: true,
    signal,
    isOutdated: () => false,
  });
  return cache.store.getState();
}

const onDevice = (...wanted) => Promise.all(wanted.map((file) => hasFile(cache, file)));

beforeEach(async () => {
  skus = new Map();
  phone = await signedInPhone({
    'POST /skus/details': ({ body }) => ({ items: body.ids.map((id) => skus.get(id)) }),
  });
  cache = activeCache();
});

describe('a download', () => {
  it('happens once, however many ask, and leaves no listener behind', async () => {
    const file = phone.publish('version 1');
    const [path] = await Promise.all([obtainFile(cache, file), obtainFile(cache, file)]);
    await obtainFile(cache, file);
    expect(await files.readText(path)).toBe('version 1');
    expect([phone.downloads.length, system.progressListeners]).toEqual([1, 0]);
  });

  it('refreshes an expired token, and never takes the refusal for the file', async () => {
    const file = phone.publish('version 1');
    phone.expireToken();
    expect(await files.readText(await obtainFile(cache, file))).toBe('version 1');
    expect(phone.downloads).toHaveLength(2);
  });

  it.each([
    ['is cut halfway', { body: 'version 1', cutAt: 4 }, /can’t be reached/],
    ['has other bytes', { body: '<html>Hotel Wi-Fi</html>' }, /didn’t arrive intact/],
    ['is answered by a proxy', { status: 502, body: 'Bad gateway' }, /can’t be reached/],
    ['is refused', { status: 404, body: '{"code":"not_found","message":"Gone"}' }, /Gone/],
  ])('leaves nothing when it %s', async (_, reply, message) => {
    system.serve = async () => reply;
    await expect(obtainFile(cache, phone.publish('version 1'))).rejects.toThrow(message);
    expect(system.files()).toEqual([]);
  });

  it('gives up after half a minute of silence', async () => {
    system.serve = never;
    jest.useFakeTimers();
    const outcome = obtainFile(cache, phone.publish('version 1')).catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(30_000);
    jest.useRealTimers();
    expect(await outcome).toMatch(/can’t be reached/);
  });

  it('is refused for a key that is not a hash', async () => {
    await expect(obtainFile(cache, { fileKey: '../details/a.json' })).rejects.toThrow();
    expect(phone.downloads).toEqual([]);
  });
});

describe('space', () => {
  it('is taken from the least recently opened files, and never from a kept one', async () => {
    const [kept] = publishSku('a', 1, 'kept');
    await keep();
    const [old, recent] = [phone.publish('old'), phone.publish('recent')];
    for (const file of [kept, old, recent]) await obtainFile(cache, file);
    for (const file of [kept, old, recent])
      await noteOpened(cache, file.fileKey, OPENED_BYTES_LIMIT * 0.6);
    expect(await onDevice(kept, old, recent)).toEqual([true, false, true]);

    await clearOpened(cache);
    expect(await onDevice(kept, recent)).toEqual([true, false]);
  });

  it('is made on a full disk only if that is enough, and otherwise the disk is named', async () => {
    const opened = phone.publish('o'.repeat(100));
    await obtainFile(cache, opened);
    system.capacity = SPARE_BYTES + 150;
    await expect(obtainFile(cache, phone.publish('x'.repeat(200)))).rejects.toThrow(/enough space/);
    expect(await onDevice(opened)).toEqual([true]);
    await obtainFile(cache, phone.publish('y'.repeat(120)));
    expect(await onDevice(opened)).toEqual([false]);
  });

  it('is not taken from a file that is about to be kept', async () => {
    const [opened] = publishSku('a', 1, 'o'.repeat(2000), 'x'.repeat(2000));
    await obtainFile(cache, opened);
    system.capacity = SPARE_BYTES + 3500;
    expect((await keep()).failure.code).toBe('disk-full');
    expect(await onDevice(opened)).toEqual([true]);
  });
});

describe('keeping offline', () => {
  it('holds details in files, and fetches a shared document once', async () => {
    for (let index = 0; index < 120; index += 1) publishSku(`sku-${index}`, 1, 'shared');
    expect(await keep()).toMatchObject({ progress: { done: 120, total: 120 } });
    expect(phone.downloads).toHaveLength(1);
    expect((await readDetail(cache, 'sku-119')).sku).toEqual(skus.get('sku-119'));
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain('File.pdf');
  });

  it('gets past a file that breaks off every time', async () => {
    const [{ fileKey }] = publishSku('first', 1, 'too large for this signal');
    for (let index = 0; index < 60; index += 1) publishSku(`sku-${index}`, 1, 'shared');
    const { serve } = system;
    system.serve = async (url, headers) => ({
      ...(await serve(url, headers)),
      ...(url.endsWith(fileKey) && { cutAt: 1 }),
    });
    await keep();
    expect((await keep()).progress).toMatchObject({ done: 60, total: 61 });
  });

  it('fetches only what has changed, and drops the old version unless it was opened', async () => {
    const [unread, read] = publishSku('a', 1, 'doc 1', 'dossier 1');
    publishSku('b', 1, 'steady');
    await keep();
    await obtainFile(cache, read);
    const newer = publishSku('a', 2, 'doc 2', 'dossier 2');
    await keep();
    expect(phone.calls.at(-1).body).toEqual({ ids: ['a'], history: true });
    expect(await onDevice(unread, read, ...newer)).toEqual([false, true, true, true]);
  });

  it('does as much for one changed SKU among 400 as among 100', async () => {
    const costs = [];
    for (const count of [100, 400]) {
      for (let id = skus.size; id < count; id += 1) publishSku(`sku-${id}`, 1, `doc ${id}`);
      await keep();
      publishSku('sku-7', count, `new at ${count}`);
      system.touched = 0;
      AsyncStorage.multiSet.mockClear();
      await keep();
      costs.push([system.touched, JSON.stringify(AsyncStorage.multiSet.mock.calls).length]);
    }
    expect(costs[1]).toEqual(costs[0]);
    expect(await files.list(`${cache.folder}/content`)).toHaveLength(400);
  });

  it('keeps a shared file until its last SKU lets go', async () => {
    const [shared] = publishSku('a', 1, 'shared');
    publishSku('b', 1, 'shared');
    expect((await keep()).kept).toEqual({ count: 1, bytes: 6 });
    await keep(['b']);
    expect(await onDevice(shared)).toEqual([true]);
    publishSku('b', 2, 'own');
    expect((await keep(['b'])).kept).toEqual({ count: 1, bytes: 3 });
    expect(await onDevice(shared)).toEqual([false]);
  });

  it('knows after a restart what it holds, and clears what a crash left', async () => {
    for (let id = 0; id < 120; id += 1) publishSku(`sku-${id}`, 1, 'shared');
    await keep();
    await keep([...skus.keys()].slice(10));
    // The same records under another workspace's name are read afresh.
    for (const key of (await storage.keys()).filter((each) => each.includes('|w1|'))) {
      await storage.set(key.replace('|w1|', '|w2|'), await storage.get(key));
    }
    cache = cacheOf('ana', 'w2');
    const orphan = phone.publish('orphan');
    await files.writeText(`${cache.folder}/content/${orphan.fileKey}`, 'orphan');
    phone.calls.length = 0;
    expect((await keep([...skus.keys()].slice(10))).progress).toMatchObject({ done: 110 });
    expect([phone.calls, await onDevice(orphan)]).toEqual([[], [false]]);
  });

  it('learns of a new version even when its file can’t be fetched', async () => {
    publishSku('a', 2, 'doc 2');
    system.serve = async () => ({ body: 'doc 2', cutAt: 1 });
    expect(await keep()).toMatchObject({
      progress: { done: 0 },
      failure: expect.any(Error),
    });
    expect((await readDetail(cache, 'a')).sku.revision).toBe(2);
  });

  it('goes past a damaged file, and doesn’t fetch it again at every sync', async () => {
    publishSku('a', 1, 'damaged');
    publishSku('b', 1, 'sound');
    const serve = jest.fn(async () => ({ body: 'sound' }));
    system.serve = serve;
    await keep();
    expect((await keep()).progress).toEqual({ done: 1, total: 2, running: false });
    expect(serve).toHaveBeenCalledTimes(2);
  });

  it('removes what is no longer wanted', async () => {
    publishSku('a', 1, 'doc');
    await keep();
    await keep([]);
    expect(system.files()).toEqual([]);
  });

  it('gathers picked SKUs in one choice, and knows a filter in any order', () => {
    const filter = (...markets) => ({ type: 'filter', filter: { markets } });
    const picked = (...ids) => ({ type: 'skus', ids });
    const choices = [picked('a'), filter('DE', 'FR'), picked('a', 'b'), filter('FR', 'DE')].reduce(
      withChoice,
      [],
    );
    expect(choices).toEqual([picked('a', 'b'), filter('FR', 'DE')]);
    expect(withoutChoice(choices, picked('a', 'b'))).toEqual([filter('FR', 'DE')]);
  });
});

describe('wiping', () => {
  it('leaves nothing at sign-out, not even of a download that is under way', async () => {
    await obtainFile(cache, phone.publish('read'));
    const started = new Promise((resolve) => (system.serve = () => resolve() ?? never()));
    const late = obtainFile(cache, phone.publish('late')).catch(() => 'stopped');
    await started;
    await signOut();
    expect([await late, system.files()]).toEqual(['stopped', []]);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('documents'))).toEqual(
      [],
    );
  });

  it('clears only the workspace that a download shows the user to have left', async () => {
    const file = phone.publish('read');
    await obtainFile(cache, file);
    await chooseWorkspace('w2');
    await obtainFile(activeCache(), file);
    system.serve = async () => ({ status: 403, body: '{"code":"not_a_member"}' });
    await expect(obtainFile(activeCache(), phone.publish('new'))).rejects.toThrow();
    expect(system.files()).toEqual([expect.stringContaining('/w1/content/')]);
  });
});

import { createStore } from 'zustand';

import { useSessionStore } from '../../stores/session';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { workspaceScope } from '../scope';
import { createHoldings } from './holdings';

const STORED = {
  /** By SHA-256: `{ bytes, usedAt, page }`. */
  opened: {},
  /** What the user chose to keep offline. */
  choices: [],
  /** By market, or `baseline`: the last edition of that report whose file arrived. */
  editions: {},
};

const caches = new Map();

const folderOf = (userId, workspaceId) =>
  ['documents', userId, workspaceId].filter(Boolean).join('/');

function createCache(folder, userId, workspaceId) {
  const closing = new AbortController();
  const keyOf = (name) => `${workspaceScope(workspaceId, userId)}documents/${name}`;
  const store = createStore(() => ({
    ...STORED,
    loaded: false,
    /** The number and size of the files in `holdings`. */
    kept: { count: 0, bytes: 0 },
    /** The hashes of the batch that is being kept, which isn't yet recorded as held. */
    pinned: [],
    arrivals: 0,
    progress: null,
    failure: null,
    /** The SKUs that could not be kept, as `{ code, error }`. */
    faults: [],
  }));
  const jobs = new Set();
  const unsaved = new Map();
  let saving = Promise.resolve();

  // Changes that come while one is being stored, as when pages fly by, are stored together.
  async function flush() {
    const records = closing.signal.aborted ? [] : [...unsaved];
    unsaved.clear();
    const write = ([name, value]) =>
      // On a full disk the record stays in memory, and is stored with the next change.
      storage.set(keyOf(name), value).catch(() => unsaved.has(name) || unsaved.set(name, value));
    await Promise.all(records.map(write));
  }

  function remember(records) {
    for (const [name, value] of records) unsaved.set(name, value);
    return (saving = saving.then(flush));
  }

  const holdings = createHoldings((pages, kept) => {
    store.setState({ kept });
    return remember(pages.map(([number, page]) => [`held/${number}`, page]));
  });

  async function loadHoldings() {
    const prefix = keyOf('held/');
    for (const key of (await storage.keys()).filter((each) => each.startsWith(prefix))) {
      holdings.restore(Number(key.slice(prefix.length)), (await storage.get(key)) ?? {});
    }
    // Release 1.0 stored them all as one value.
    const asOne = await storage.get(keyOf('held'));
    if (!asOne) return;
    await holdings.hold(asOne);
    await storage.remove(keyOf('held'));
  }

  async function load() {
    const read = async (name) => [name, (await storage.get(keyOf(name))) ?? STORED[name]];
    const stored = await Promise.all(Object.keys(STORED).map(read));
    await loadHoldings().catch(() => {});
    await files.remove(`${folder}/partial`).catch(() => {});
    store.setState({ ...Object.fromEntries(stored), kept: holdings.totals(), loaded: true });
  }

  return {
    folder,
    workspaceId,
    store,
    holdings,
    signal: closing.signal,
    downloads: new Map(),
    ready: load(),
    keeping: Promise.resolve(),
    /** By SKU id, the revision whose files the server couldn't deliver intact. */
    faulty: new Map(),
    /** By SKU id, how many runs have broken off in its batch. */
    interruptions: new Map(),
    /** Whether the folders have been searched, since the app started, for what a crash left. */
    swept: false,

    save(changes) {
      store.setState(changes);
      return remember(Object.entries(changes));
    },

    /**
     * Runs a write to the disk, either before a wipe or not at all. It must make no request: a
     * refused one starts a wipe, and waits for it.
     */
    async write(work) {
      if (closing.signal.aborted) throw new Error('The cache was wiped');
      const job = work();
      jobs.add(job);
      return job.finally(() => jobs.delete(job));
    },

    async close() {
      closing.abort();
      await Promise.allSettled([...jobs, saving]);
    },
  };
}

export function cacheOf(userId, workspaceId) {
  const folder = folderOf(userId, workspaceId);
  if (!caches.has(folder)) caches.set(folder, createCache(folder, userId, workspaceId));
  return caches.get(folder);
}

/** What this device holds of the active workspace. Work that outlasts a switch keeps its own. */
export function activeCache() {
  const { user, workspaceId } = useSessionStore.getState();
  return cacheOf(user.id, workspaceId);
}

/** Stops the downloads and removes the files of one workspace, or of all of a user's. */
export async function wipeCaches({ userId, workspaceId }) {
  const folder = folderOf(userId, workspaceId);
  const doomed = [...caches.values()].filter((cache) =>
    `${cache.folder}/`.startsWith(`${folder}/`),
  );
  for (const cache of doomed) caches.delete(cache.folder);
  await Promise.all(doomed.map((cache) => cache.close()));
  await files.remove(folder);
}

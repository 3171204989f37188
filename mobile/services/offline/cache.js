import { createStore } from 'zustand';

import { useSessionStore } from '../../stores/session';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { workspaceScope } from '../scope';

const STORED = {
  /** By SHA-256: `{ bytes, usedAt, page }`. */
  opened: {},
  /** What the user chose to keep offline. */
  choices: [],
  /** By market, or `baseline`: the last edition of that report whose file arrived. */
  editions: {},
  /** By SKU id: `{ revision, files: { [sha256]: bytes } }`, once all of it is on the device. */
  held: {},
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
    /** The hashes of the batch that is being kept, which isn't yet recorded as held. */
    pinned: [],
    arrivals: 0,
    progress: null,
    failure: null,
  }));
  const jobs = new Set();
  const unsaved = new Set();
  let saving = Promise.resolve();

  async function load() {
    const read = async (name) => [name, (await storage.get(keyOf(name))) ?? STORED[name]];
    const stored = await Promise.all(Object.keys(STORED).map(read));
    await files.remove(`${folder}/partial`).catch(() => {});
    store.setState({ ...Object.fromEntries(stored), loaded: true });
  }

  // Changes that come while one is being stored, as when pages fly by, are stored together.
  async function flush() {
    const names = closing.signal.aborted ? [] : [...unsaved];
    unsaved.clear();
    const write = (name) =>
      // On a full disk the record stays in memory, and is stored with the next change.
      storage.set(keyOf(name), store.getState()[name]).catch(() => unsaved.add(name));
    await Promise.all(names.map(write));
  }

  return {
    folder,
    workspaceId,
    store,
    signal: closing.signal,
    downloads: new Map(),
    ready: load(),
    keeping: Promise.resolve(),
    /** By SKU id, the revision whose files the server couldn't deliver intact. */
    faulty: new Map(),
    /** By SKU id, how many runs have broken off in its batch. */
    setbacks: new Map(),

    save(changes) {
      store.setState(changes);
      for (const name of Object.keys(changes)) unsaved.add(name);
      return (saving = saving.then(flush));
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

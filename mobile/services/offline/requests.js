import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { workspaceScope } from '../scope';
import { ALL_CHUNKS, chunkOf, readChunks, writeChunks } from './chunks';

const stores = new WeakMap();

function createRequestStore(cache) {
  const key = `${workspaceScope(cache.workspaceId)}requests`;
  const state = createStore(() => ({
    loaded: false,
    /** By id: `{ request, fetchedAt }`. */
    copies: new Map(),
    /** When the server last gave the whole list, or 0. */
    listedAt: 0,
  }));
  const unsaved = new Set();
  let afresh = true;
  let saving = Promise.resolve();

  async function load() {
    const copies = new Map();
    const header = await readChunks(key, (_, rows) => {
      for (const copy of rows) copies.set(copy.request.id, copy);
    });
    afresh = !header;
    state.setState({ loaded: true, ...(header && { copies, listedAt: header.listedAt }) });
  }

  async function flush() {
    const chunks = afresh ? ALL_CHUNKS : [...unsaved];
    unsaved.clear();
    const { copies, listedAt } = state.getState();
    const rows = ALL_CHUNKS.map(() => []);
    for (const [id, copy] of copies) rows[chunkOf(id)].push(copy);
    const rowsOf = (chunk) => rows[chunk];
    const options = { chunks, rowsOf, header: { listedAt }, afresh, signal: cache.signal };
    // On a full disk the requests still show, and the next change tries to store all of them.
    afresh = await writeChunks(key, options).then(
      () => false,
      () => true,
    );
  }

  function change(ids, next) {
    for (const id of ids) unsaved.add(chunkOf(id));
    state.setState(next);
    saving = saving.then(flush);
  }

  const ready = load();
  return {
    state,
    ready,

    /** Settles once every change so far is on the disk. */
    saved: () => saving,

    /** Takes requests from any reply that was asked for at `fetchedAt`. A later reply wins. */
    async put(requests, fetchedAt) {
      await ready;
      const held = state.getState().copies;
      const changed = requests.flatMap((incoming) => {
        const copy = held.get(incoming.id);
        if (copy?.fetchedAt > fetchedAt) return [];
        // Merged, since a list's reply lacks what only the request's own route gives.
        const request = replaceEqualDeep(copy?.request, { ...copy?.request, ...incoming });
        return request === copy?.request ? [] : [[request.id, { request, fetchedAt }]];
      });
      if (changed.length === 0) return;
      const ids = changed.map(([id]) => id);
      change(ids, { copies: new Map([...held, ...changed]) });
    },

    /** Notes that `ids` were all the workspace's requests at `listedAt`, and drops any others. */
    async completeList(ids, listedAt) {
      await ready;
      const copies = new Map(state.getState().copies);
      const gone = [...copies.keys()].filter(
        (id) => !ids.has(id) && copies.get(id).fetchedAt < listedAt,
      );
      for (const id of gone) copies.delete(id);
      change(gone, { listedAt, ...(gone.length > 0 && { copies }) });
    },
  };
}

/** The device's one copy of each supplier request in the workspace of this `cache`. */
export function requestStore(cache) {
  if (!stores.has(cache)) stores.set(cache, createRequestStore(cache));
  return stores.get(cache);
}

export const requestsIn = (copies) => Array.from(copies.values(), ({ request }) => request);

/** The requests about a SKU's parts, and those made from components that it once had. */
export function requestsAbout({ id, components }, copies) {
  const partKeys = new Set(components.map(({ partKey }) => partKey));
  return requestsIn(copies)
    .filter(({ skuId, partKey }) => skuId === id || partKeys.has(partKey))
    .sort((a, b) => b.sentAt.localeCompare(a.sentAt));
}

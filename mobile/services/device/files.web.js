import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import { FileError } from './fileError';

const store = createStore('packaging-tracker-files', 'files');
const inside = (folder) => {
  const prefix = folder ? `${folder}/` : '';
  return { prefix, range: IDBKeyRange.bound(prefix, `${prefix}\uffff`) };
};

async function save(path, value) {
  try {
    await set(path, value, store);
  } catch (cause) {
    throw cause?.name === 'QuotaExceededError' ? new FileError('disk-full', { cause }) : cause;
  }
}

// Text is stored as it is, because the browser makes a file on disk for every blob.
export async function readBlob(path) {
  const value = await get(path, store);
  return typeof value === 'string' ? new Blob([value]) : value;
}

/** The browser's twin of the app's private files: blobs in IndexedDB, keyed by path. */
export const files = {
  exists: async (path) => (await readBlob(path)) !== undefined,

  size: async (path) => (await readBlob(path))?.size ?? 0,

  async list(folder) {
    const { prefix, range } = inside(folder);
    const paths = await store('readonly', (blobs) => promisifyRequest(blobs.getAllKeys(range)));
    return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
  },

  readText: async (path) => (await readBlob(path))?.text() ?? null,

  readTail: async (path, length) =>
    new Uint8Array(await (await readBlob(path)).slice(-length).arrayBuffer()),

  writeText: (path, text) => save(path, text),

  copyFrom: async (uri, path) => save(path, await (await fetch(uri)).blob()),

  async move(from, to) {
    await save(to, await readBlob(from));
    await del(from, store);
  },

  remove: (path) =>
    store('readwrite', (blobs) => {
      blobs.delete(path);
      blobs.delete(inside(path).range);
      return promisifyRequest(blobs.transaction);
    }),

  async open(path) {
    const uri = URL.createObjectURL(await readBlob(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async sha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readBlob(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  /** Asks the browser not to clear these files when it is short of space. It may decline. */
  protect: async () => navigator.storage?.persist?.(),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },

  async download(url, path, { headers, signal, onProgress }) {
    const reply = await fetch(url, { headers, signal, cache: 'no-store' });
    let received = 0;
    const counter = new TransformStream({
      transform(chunk, stream) {
        onProgress((received += chunk.length));
        stream.enqueue(chunk);
      },
    });
    await save(path, await new Response(reply.body.pipeThrough(counter)).blob());
    return reply.status;
  },
};

import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createFolderStore } from './folder-store.js';
import { spool, spoolFolder } from './spool.js';

/**
 * Files never change, and their key is their SHA-256. Store one before the transaction that writes
 * its row. It is kept for as long as a column named `fileKey` holds its key, in a row that is
 * not erased (see `ledger.js`).
 *
 * - `put(bufferOrStream)` gives `{ fileKey, sha256, bytes }` once the file is durable.
 * - `read(fileKey)` gives a promise of a stream, and `has(fileKey)` whether there is one to read.
 * - `readWhole(fileKey)` gives a promise of a Buffer.
 * - `keys()` and `remove(fileKey)` serve backups and pruning. Equal bytes share a key, so no
 *   feature removes.
 * - `check()` refuses a store that cannot be used.
 */
export async function openFiles(config, beforeStoring) {
  const { place, ...store } = config.s3
    ? (await import('./s3-store.js')).createS3Store(config.s3)
    : createFolderStore(path.join(config.dataDir, 'files'));
  const put = (source) =>
    spool(spoolFolder(config), source, async (temporary, stored) => {
      await beforeStoring?.(stored.fileKey);
      await place(temporary, stored);
    });
  const readWhole = async (fileKey) => buffer(await store.read(fileKey));
  return { readWhole, ...store, put };
}

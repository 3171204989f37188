import path from 'node:path';
import { createFolderStore } from './folder-store.js';
import { spoolFolder } from './spool.js';

/**
 * Files never change, and their key is their SHA-256. Store one before the row that points to it.
 *
 * - `put(bufferOrStream)` gives `{ fileKey, sha256, bytes }` once the file is durable.
 * - `read(fileKey)` gives a promise of a stream.
 * - `keys()` and `remove(fileKey)` serve backups. Equal bytes share a key, so no feature removes.
 */
export async function openFiles(config) {
  if (!config.s3) return createFolderStore(path.join(config.dataDir, 'files'), spoolFolder(config));
  return (await import('./s3-store.js')).createS3Store(config.s3, spoolFolder(config));
}

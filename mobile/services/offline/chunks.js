import { storage } from '../device/storage';

// A record's id decides its chunk, so a change to one rewrites a thirty-second of the list.
const CHUNK_COUNT = 32;

export const ALL_CHUNKS = Array.from({ length: CHUNK_COUNT }, (_, chunk) => chunk);

export function chunkOf(id) {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum += id.charCodeAt(index) * (index | 1);
  return sum % CHUNK_COUNT;
}

/** Passes on each chunk of the list stored under `key`. Gives its header, or null if any is lost. */
export async function readChunks(key, onRows) {
  const header = await storage.get(key);
  if (!header) return null;
  for (const chunk of ALL_CHUNKS) {
    const rows = await storage.get(`${key}/${chunk}`);
    if (!rows) return null;
    onRows(chunk, rows);
  }
  return header;
}

/**
 * The header is written last: if the app is closed half-way, the next sync repeats these changes.
 * A list that starts `afresh` can't be mended that way, so its old header goes first.
 */
export async function writeChunks(key, { chunks, rowsOf, header, afresh, signal }) {
  const put = (name, value) => !signal.aborted && storage.set(name, value);
  if (afresh) await storage.remove(key);
  for (const chunk of chunks) await put(`${key}/${chunk}`, rowsOf(chunk));
  await put(key, header);
}

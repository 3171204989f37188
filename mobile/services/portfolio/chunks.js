import { storage } from '../device/storage';

// A SKU's id decides its chunk, so a change to one SKU rewrites a thirty-second of the list.
const CHUNK_COUNT = 32;

export const ALL_CHUNKS = Array.from({ length: CHUNK_COUNT }, (_, chunk) => chunk);

export function chunkOf(id) {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum += id.charCodeAt(index) * (index | 1);
  return sum % CHUNK_COUNT;
}

const markKey = (scope) => `${scope}portfolio`;
const chunkKey = (scope, chunk) => `${scope}portfolio/${chunk}`;

/** Gives `{ syncToken, syncedAt }`, after passing each chunk's rows on; null if any is unreadable. */
export async function readChunks(scope, onRows) {
  const mark = await storage.get(markKey(scope));
  if (!mark) return null;
  for (const chunk of ALL_CHUNKS) {
    const rows = await storage.get(chunkKey(scope, chunk));
    if (!rows) return null;
    onRows(chunk, rows);
  }
  return mark;
}

/**
 * The token is written last: if the app is closed half-way, the next sync repeats these changes.
 * A list that starts `afresh` can't be mended that way, so its old token goes first.
 */
export async function writeChunks(scope, { chunks, rowsOf, syncToken, afresh, signal }) {
  const put = (key, value) => !signal.aborted && storage.set(key, value);
  if (afresh) await storage.remove(markKey(scope));
  for (const chunk of chunks) await put(chunkKey(scope, chunk), rowsOf(chunk));
  await put(markKey(scope), { syncToken, syncedAt: Date.now() });
}

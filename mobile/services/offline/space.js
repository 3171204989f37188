import { FileError } from '../device/fileError';
import { files } from '../device/files';
import { filterInTurns } from './filterInTurns';

/** Opened files may take this much in a workspace. Kept files come on top, with no limit. */
export const OPENED_BYTES_LIMIT = 500e6;
const SPARE_BYTES = 20e6;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const bytesOf = (entries) => sum(entries.map(([, { bytes }]) => bytes));

export function contentPath(cache, sha256) {
  // A link can open the viewer with any text in place of the hash.
  if (!/^[0-9a-f]{64}$/.test(sha256)) throw new FileError('damaged');
  return `${cache.folder}/content/${sha256}`;
}

/** Opened files that aren't kept, the least recently used first. */
function evictable({ store, holdings }) {
  const { opened, pinned } = store.getState();
  return Object.entries(opened)
    .filter(([sha256]) => !holdings.hasFile(sha256) && !pinned.includes(sha256))
    .sort(([, a], [, b]) => a.usedAt - b.usedAt);
}

export function openedSpace(cache) {
  const opened = evictable(cache);
  return { count: opened.length, bytes: bytesOf(opened) };
}

function isNeeded({ store, holdings, downloads }, sha256) {
  const { opened, pinned } = store.getState();
  return (
    holdings.hasFile(sha256) || sha256 in opened || downloads.has(sha256) || pinned.includes(sha256)
  );
}

async function removeFiles(cache, hashes) {
  if (hashes.length === 0) return;
  for (const sha256 of hashes) {
    // Someone may open a file while those before it are being removed.
    if (!isNeeded(cache, sha256)) await cache.write(() => files.remove(contentPath(cache, sha256)));
  }
  cache.store.setState(({ arrivals }) => ({ arrivals: arrivals + 1 }));
}

async function evict(cache, candidates, bytesWanted) {
  const opened = { ...cache.store.getState().opened };
  const doomed = [];
  for (const [sha256, { bytes }] of candidates) {
    if (bytesWanted <= 0) break;
    bytesWanted -= bytes;
    doomed.push(sha256);
    delete opened[sha256];
  }
  await cache.save({ opened });
  await removeFiles(cache, doomed);
}

export const clearOpened = (cache) => evict(cache, evictable(cache), Infinity);

export function rememberPage(cache, sha256, page) {
  const { opened } = cache.store.getState();
  if (opened[sha256]) cache.save({ opened: { ...opened, [sha256]: { ...opened[sha256], page } } });
}

export async function noteOpened(cache, sha256, bytes) {
  const { opened } = cache.store.getState();
  const entry = { ...opened[sha256], bytes, usedAt: Date.now() };
  await cache.save({ opened: { ...opened, [sha256]: entry } });

  const state = cache.store.getState();
  if (bytesOf(Object.entries(state.opened)) <= OPENED_BYTES_LIMIT) return;
  const candidates = evictable(cache);
  const others = candidates.filter(([other]) => other !== sha256);
  await evict(cache, others, bytesOf(candidates) - OPENED_BYTES_LIMIT);
}

/** Opened files give way to a new one on a full disk, but only if that is enough. */
export async function makeRoom(cache, bytes = 0) {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking <= 0) return;
  const candidates = evictable(cache);
  if (bytesOf(candidates) < lacking) throw new FileError('disk-full');
  await evict(cache, candidates, lacking);
}

/** Removes the files that kept SKUs have let go of, such as versions since replaced. */
export async function removeLooseFiles(cache) {
  const hashes = [...cache.holdings.loose];
  cache.holdings.loose.clear();
  await removeFiles(cache, hashes);
}

/** Removes every file that is neither kept nor opened. It lists them all, so it is done seldom. */
export async function sweep(cache) {
  const hashes = await files.list(`${cache.folder}/content`);
  await removeFiles(cache, await filterInTurns(hashes, (sha256) => !isNeeded(cache, sha256)));
}

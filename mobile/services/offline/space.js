import { FileError } from '../device/fileError';
import { files } from '../device/files';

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

const keptFiles = ({ held }) =>
  new Map(Object.values(held).flatMap((sku) => Object.entries(sku.files)));

/** Opened files that aren't kept, the least recently used first. */
function evictable(state) {
  const kept = new Set([...keptFiles(state).keys(), ...(state.pinned ?? [])]);
  return Object.entries(state.opened)
    .filter(([sha256]) => !kept.has(sha256))
    .sort(([, a], [, b]) => a.usedAt - b.usedAt);
}

export function spaceUsed(state) {
  const kept = keptFiles(state);
  const opened = evictable(state);
  return {
    kept: { count: kept.size, bytes: sum([...kept.values()]) },
    opened: { count: opened.length, bytes: bytesOf(opened) },
  };
}

async function removeFiles(cache, hashes) {
  for (const sha256 of hashes) await cache.write(() => files.remove(contentPath(cache, sha256)));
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

export const clearOpened = (cache) => evict(cache, evictable(cache.store.getState()), Infinity);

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
  const candidates = evictable(state);
  const others = candidates.filter(([other]) => other !== sha256);
  await evict(cache, others, bytesOf(candidates) - OPENED_BYTES_LIMIT);
}

/** Opened files give way to a new one on a full disk, but only if that is enough. */
export async function makeRoom(cache, bytes = 0) {
  const lacking = bytes + SPARE_BYTES - (await files.freeBytes());
  if (lacking <= 0) return;
  const candidates = evictable(cache.store.getState());
  if (bytesOf(candidates) < lacking) throw new FileError('disk-full');
  await evict(cache, candidates, lacking);
}

/** Removes the files that are neither kept nor opened, such as versions since replaced. */
export async function sweep(cache) {
  const hashes = await files.list(`${cache.folder}/content`);
  const state = cache.store.getState();
  const kept = keptFiles(state);
  const inUse = (sha256) =>
    kept.has(sha256) || sha256 in state.opened || cache.downloads.has(sha256);
  await removeFiles(
    cache,
    hashes.filter((sha256) => !inUse(sha256)),
  );
}

import { skus } from '../api/skus';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { workspaceScope } from '../scope';
import { removeHistory } from './histories';
import { requestStore } from './requests';

// The device's one copy of each SKU in full, whether it was opened or kept offline. Each is a file
// of its own, since thousands of them would outgrow the key-value store.
const folderOf = (cache) => `${cache.folder}/details`;
const pathOf = (cache, id) => `${folderOf(cache)}/${encodeURIComponent(id)}.json`;

const queryKeyOf = (cache, id) => [workspaceScope(cache.workspaceId), ...keys.sku(id)];
const openedKey = (cache) => `${workspaceScope(cache.workspaceId)}opened-skus`;
const openedIds = async (cache) => new Set(await storage.get(openedKey(cache)));

// What release 1.0 kept offline has no evidence in it, and is shown until a sync replaces it.
const withNoEvidence = (component) => ({
  results: [],
  breaches: [],
  undeclaredFields: [],
  lapsingFields: [],
  owedFields: component.missingFields,
  ...component,
});

/** A SKU's requests are records of their own, and are stored with the others. */
async function withoutRequests(cache, { requests, ...sku }, fetchedAt) {
  if (!requests) return sku;
  await requestStore(cache).put(requests, fetchedAt);
  return { ...sku, components: sku.components.map(withNoEvidence) };
}

const writeDetail = (cache, sku, fetchedAt) =>
  cache.write(() => files.writeText(pathOf(cache, sku.id), JSON.stringify({ sku, fetchedAt })));

/** Stores a SKU that the server gave at `fetchedAt`, and shows it on any screen that has it open. */
export async function saveDetail(cache, reply, fetchedAt) {
  const sku = await withoutRequests(cache, reply, fetchedAt);
  const queryKey = queryKeyOf(cache, sku.id);
  const shown = queryClient.getQueryState(queryKey);
  if (shown?.data?.revision > sku.revision) return;
  if (shown) queryClient.setQueryData(queryKey, sku, { updatedAt: fetchedAt });
  await writeDetail(cache, sku, fetchedAt);
}

/** `{ sku, fetchedAt }`, or null. One that can't be read counts as absent. */
export async function readDetail(cache, id) {
  const stored = await files
    .readText(pathOf(cache, id))
    .then(JSON.parse)
    .catch(() => null);
  return stored && { ...stored, sku: await withoutRequests(cache, stored.sku, stored.fetchedAt) };
}

async function keepAsOpened(cache, sku, fetchedAt) {
  const key = openedKey(cache);
  await writeDetail(cache, sku, fetchedAt);
  const opened = await openedIds(cache);
  if (!opened.has(sku.id)) await cache.write(() => storage.set(key, [...opened, sku.id]));
}

async function removeDetail(cache, id) {
  await files.remove(pathOf(cache, id));
  await removeHistory(cache, id);
}

/** A SKU's query function. It shows what the device holds, then asks the server. */
export async function loadDetail(cache, id, { client, queryKey }) {
  if (!client.getQueryData(queryKey)) {
    const stored = await readDetail(cache, id);
    if (stored && !cache.signal.aborted)
      client.setQueryData(queryKey, stored.sku, { updatedAt: stored.fetchedAt });
  }
  const fetchedAt = Date.now();
  const reply = await skus.detail(id, { workspaceId: cache.workspaceId }).catch(async (error) => {
    if (error.status === 404) await removeDetail(cache, id);
    throw error;
  });
  const sku = await withoutRequests(cache, reply, fetchedAt);
  // On a full disk the SKU still shows.
  await keepAsOpened(cache, sku, fetchedAt).catch(() => {});
  return sku;
}

/** Removes the SKUs that are no longer kept offline, but for those that the user has opened. */
export async function releaseDetails(cache, ids) {
  const opened = await openedIds(cache);
  for (const id of ids) if (!opened.has(id)) await removeDetail(cache, id);
}

export async function removeDetailsExcept(cache, wanted) {
  const stored = (await files.list(folderOf(cache))).map((name) => name.replace('.json', ''));
  await releaseDetails(
    cache,
    stored.filter((id) => !wanted.has(id)),
  );
}

/** Removes SKUs that have left the workspace, from the disk and from any screen. */
export async function forgetDetails(cache, ids) {
  const opened = await openedIds(cache);
  const keepsAny = cache.store.getState().choices.length > 0;
  for (const id of ids.filter((each) => keepsAny || opened.has(each))) {
    await removeDetail(cache, id);
    queryClient.resetQueries({ queryKey: queryKeyOf(cache, id) });
  }
}

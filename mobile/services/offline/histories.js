import { files } from '../device/files';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { workspaceScope } from '../scope';

// The first page of each kept SKU's history, in a file beside its detail.
const pathOf = (cache, id) => `${cache.folder}/histories/${encodeURIComponent(id)}.json`;

export const saveHistory = (cache, id, page, fetchedAt) =>
  cache.write(() => files.writeText(pathOf(cache, id), JSON.stringify({ page, fetchedAt })));

export const removeHistory = (cache, id) => files.remove(pathOf(cache, id));

/** Shows a kept history, unless the one on the screen is newer. */
export async function showKeptHistory(cache, id) {
  const kept = await files
    .readText(pathOf(cache, id))
    .then(JSON.parse)
    .catch(() => null);
  const queryKey = [workspaceScope(cache.workspaceId), ...keys.skuHistory(id)];
  const shownAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (!kept || kept.fetchedAt <= shownAt || cache.signal.aborted) return;
  const data = { pages: [kept.page], pageParams: [null] };
  queryClient.setQueryData(queryKey, data, { updatedAt: kept.fetchedAt });
}

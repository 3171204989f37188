import { skus } from '../services/api/skus';
import { readDetail } from '../services/offline/details';
import { useCache } from './useFiles';
import { useWorkspaceQuery } from './useServerData';

const READ_EACH_TIME = { persist: false, staleTime: 0, gcTime: 0 };

/** A SKU in full: the last answer that was shown, or the copy kept offline where that is newer. */
export function useSku(id, options) {
  const cache = useCache();
  const query = useWorkspaceQuery(['sku', id], () => skus.detail(id), options);
  const kept = useWorkspaceQuery(['kept-sku', id], () => readDetail(cache, id), READ_EACH_TIME);
  if (kept.data?.fetchedAt > query.dataUpdatedAt) {
    return { ...query, data: kept.data.sku, dataUpdatedAt: kept.data.fetchedAt };
  }
  return kept.isPending && !query.data ? { ...query, error: null } : query;
}

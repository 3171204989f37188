import { freshnessOf } from '@packaging-tracker/rules/documents/freshness';
import { useMemo } from 'react';

import { skus } from '../services/api/skus';
import { readDetail } from '../services/offline/details';
import { useCache } from './useFiles';
import { useToday } from './useNextStep';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { usePortfolio } from './usePortfolio';
import { useWorkspaceQuery } from './useServerData';

const READ_EACH_TIME = { persist: false, staleTime: 0, gcTime: 0 };

/** The last answer that was shown, or the copy kept offline where that is newer. */
function useDetail(id, options) {
  const cache = useCache();
  const query = useWorkspaceQuery(['sku', id], () => skus.detail(id), options);
  const kept = useWorkspaceQuery(['kept-sku', id], () => readDetail(cache, id), READ_EACH_TIME);
  if (kept.data?.fetchedAt > query.dataUpdatedAt) {
    return { ...query, data: kept.data.sku, dataUpdatedAt: kept.data.fetchedAt };
  }
  return kept.isPending && !query.data ? { ...query, error: null } : query;
}

/**
 * A query for a SKU in full, which also has the SKU's `entry` in the portfolio and the `doubt` of
 * `freshnessOf`. Its `dataUpdatedAt` is when the server last confirmed what the device holds.
 */
export function useSku(id, options) {
  const query = useDetail(id, options);
  const portfolio = usePortfolio();
  const entries = portfolio.data?.entries;
  const entry = useMemo(() => entries?.find(({ sku }) => sku.id === id), [entries, id]);
  const { sku, confirmedAt, doubt } = freshnessOf({
    detail: { sku: query.data, at: query.dataUpdatedAt },
    row: { sku: entry?.sku, at: portfolio.dataUpdatedAt },
    reachable: useOnline() && !query.error,
    now: useNow(),
    today: useToday(),
  });
  return { ...query, data: sku, dataUpdatedAt: confirmedAt, entry, doubt };
}

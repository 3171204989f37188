import { freshnessOf } from '@packaging-tracker/rules/documents/freshness';
import { skuOn } from '@packaging-tracker/rules/evidence/standing';
import { useMemo } from 'react';

import { keys } from '../services/keys';
import { loadDetail } from '../services/offline/details';
import { requestsAbout } from '../services/offline/requests';
import { useCache } from './useFiles';
import { useToday } from './useNextStep';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { usePortfolio } from './usePortfolio';
import { useStoredRequests } from './useRequests';
import { useWorkspaceQuery } from './useServerData';

const hasLapsed = ({ evidenceLastDay, docState, docValidUntil }, today) =>
  [evidenceLastDay, docState === 'issued' && docValidUntil].some((day) => day && day < today);

function useDetail(id, today, options) {
  const cache = useCache();
  const load = (context) => loadDetail(cache, id, context);
  const query = useWorkspaceQuery(keys.sku(id), load, { persist: false, ...options });
  const copies = useStoredRequests((state) => state.copies);
  const stored = query.data;
  const data = useMemo(
    () => stored && { ...skuOn(stored, today), requests: requestsAbout(stored, copies) },
    [stored, copies, today],
  );
  return { ...query, data, lapsedSince: Boolean(stored) && hasLapsed(stored, today) };
}

/**
 * A query for a SKU in full, as it stands today. It also has the SKU's `entry` in the portfolio, the
 * `staleness` of `freshnessOf`, and whether something has `lapsedSince` the server assessed it. Its
 * `dataUpdatedAt` is when the server last confirmed what the device holds.
 */
export function useSku(id, options) {
  const today = useToday();
  const query = useDetail(id, today, options);
  const portfolio = usePortfolio();
  const entries = portfolio.data?.entries;
  const entry = useMemo(() => entries?.find(({ sku }) => sku.id === id), [entries, id]);
  const { sku, confirmedAt, staleness } = freshnessOf({
    detail: { sku: query.data, at: query.dataUpdatedAt },
    row: { sku: entry?.sku, at: portfolio.dataUpdatedAt },
    reachable: useOnline() && !query.error,
    now: useNow(),
    today,
  });
  return { ...query, data: sku, dataUpdatedAt: confirmedAt, entry, staleness };
}

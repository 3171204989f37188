import { router } from 'expo-router';

import { documents } from '../services/api/documents';
import { keys } from '../services/keys';
import { showKeptHistory } from '../services/offline/histories';
import { shareDocument } from '../services/share/documents';
import { useCache } from './useFiles';
import { useToday } from './useNextStep';
import { useWorkspacePages } from './useServerData';

export const openDocument = ({ id, skuId }) =>
  router.push({ pathname: '/viewer', params: { sku: skuId, document: id } });

/** Gives a way to share a document of the SKU that `useSku` gave. */
export function useShareDocument({ data: sku, dataUpdatedAt: confirmedAt, staleness }) {
  const today = useToday();
  return (document, how) => shareDocument(document, { sku, confirmedAt, staleness, today, how });
}

/** Its key is under the SKU's, so that whatever reloads the SKU reloads its history too. */
export function useHistory(skuId) {
  const cache = useCache();
  async function loadPage(cursor) {
    if (!cursor) await showKeptHistory(cache, skuId);
    return documents.history(skuId, cursor);
  }
  return useWorkspacePages(keys.skuHistory(skuId), loadPage, { staleTime: 0 });
}

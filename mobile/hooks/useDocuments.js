import { router } from 'expo-router';

import { documents } from '../services/api/documents';
import { shareDocument } from '../services/share/documents';
import { useCache } from './useFiles';
import { useToday } from './useNextStep';
import { useWorkspacePages } from './useServerData';

/** What can be done with the documents of the SKU that `useSku` gave. */
export function useDocumentActions({ data: sku, dataUpdatedAt }) {
  const cache = useCache();
  const today = useToday();
  return {
    open: ({ id }) => router.push({ pathname: '/viewer', params: { sku: sku.id, document: id } }),
    share(document) {
      // Every sync that finds a kept SKU unchanged confirms its documents again.
      const { held, checkedAt } = cache.store.getState();
      const confirmedAt = Math.max(dataUpdatedAt, held[sku.id] ? checkedAt : 0);
      return shareDocument(document, { sku, confirmedAt, today });
    },
  };
}

/** Its key is under the SKU's, so that whatever reloads the SKU reloads its history too. */
export const useHistory = (skuId) =>
  useWorkspacePages(['sku', skuId, 'history'], (cursor) => documents.history(skuId, cursor), {
    staleTime: 0,
  });

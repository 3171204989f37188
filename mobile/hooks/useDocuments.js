import { router } from 'expo-router';

import { documents } from '../services/api/documents';
import { keys } from '../services/keys';
import { shareDocument } from '../services/share/documents';
import { useToday } from './useNextStep';
import { useWorkspacePages } from './useServerData';

export const openDocument = ({ id, skuId }) =>
  router.push({ pathname: '/viewer', params: { sku: skuId, document: id } });

/** Gives a way to share a document of the SKU that `useSku` gave. */
export function useShareDocument({ data: sku, dataUpdatedAt: confirmedAt }) {
  const today = useToday();
  return (document) => shareDocument(document, { sku, confirmedAt, today });
}

/** Its key is under the SKU's, so that whatever reloads the SKU reloads its history too. */
export const useHistory = (skuId) =>
  useWorkspacePages(keys.skuHistory(skuId), (cursor) => documents.history(skuId, cursor), {
    staleTime: 0,
  });

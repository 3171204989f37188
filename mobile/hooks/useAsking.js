import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { requests } from '../services/api/requests';
import { suppliers } from '../services/api/suppliers';
import { keys } from '../services/keys';
import { REQUEST_RELOADS, useRememberRequests } from './useRequests';
import { useServerAction, useWorkspaceQuery } from './useServerData';
import { useSku } from './useSku';

const ALWAYS_FRESH = { persist: false, staleTime: 0, gcTime: 0 };

export const useSuppliers = () => useWorkspaceQuery(keys.suppliers, suppliers.list);

/** How many of a supplier's parts owe something that nobody has asked about. */
export const useOwedCount = (id) =>
  useWorkspaceQuery(keys.owedBySupplier(id), () => suppliers.owed(id), {
    ...ALWAYS_FRESH,
    enabled: Boolean(id),
  }).data?.partCount ?? 0;

/** What a request about this component would ask. Offline, the stored SKU stands in. */
export function usePartToAsk(componentId, skuId) {
  const query = useWorkspaceQuery(
    keys.requestPreview(componentId),
    () => requests.preview(componentId),
    ALWAYS_FRESH,
  );
  const stored = useSku(skuId, { enabled: Boolean(skuId) }).data?.components.find(
    ({ id }) => id === componentId,
  );
  const lapsingFields = stored?.lapsingFields;
  if (query.data) return { ...query, data: { ...query.data, lapsingFields } };
  if (!query.error || !stored) return query;
  const { name: partName, owedFields: fields } = stored;
  return { ...query, data: { ...stored, componentId, partName, fields, openRequests: [] } };
}

/**
 * Sends `{ everything, ...body }`, and gives the requests that it made. The same content keeps its
 * id, so that trying again after a lost reply sends nothing twice.
 */
export function useSendRequest() {
  const [ids] = useState(() => new Map());
  async function send({ everything, ...body }) {
    const content = JSON.stringify([everything, body]);
    if (!ids.has(content)) ids.set(content, randomUUID());
    const identified = { ...body, id: ids.get(content) };
    return everything
      ? (await requests.sendBatch(identified)).items
      : [await requests.send(identified)];
  }
  return useServerAction(send, {
    reloads: REQUEST_RELOADS,
    onSuccess: useRememberRequests(),
  });
}

import { requests } from '../services/api/requests';
import { suppliers } from '../services/api/suppliers';
import { keys } from '../services/keys';
import { useRepeatableSend } from './useRepeatableSend';
import { useRememberRequests } from './useRequests';
import { useWorkspaceQuery } from './useServerData';
import { useSku } from './useSku';

const ALWAYS_FRESH = { persist: false, staleTime: 0, gcTime: 0 };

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
  return {
    ...query,
    data: { ...stored, componentId, partName, fields, openRequests: [], pendingReviews: [] },
  };
}

const send = async ({ everything, ...body }) =>
  everything ? (await requests.sendBatch(body)).items : [await requests.send(body)];

/** Sends `{ everything, ...body }`, and gives the requests that it made. */
export const useSendRequest = () => useRepeatableSend(send, { onSuccess: useRememberRequests() });

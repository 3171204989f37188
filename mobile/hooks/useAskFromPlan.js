import { randomUUID } from 'expo-crypto';

import { requests } from '../services/api/requests';
import { REQUEST_RELOADS, useRememberRequests } from './useRequests';
import { useServerAction } from './useServerData';

// The plan's buttons outlast their sending and may be pressed again for other parts, so each press
// has an id of its own. The server refuses to ask twice about one part.
function useSending(send) {
  const remember = useRememberRequests();
  return useServerAction(send, { reloads: REQUEST_RELOADS, onSuccess: remember }).mutateAsync;
}

export const useAskForEverything = () =>
  useSending(
    async (supplierId) => (await requests.sendBatch({ id: randomUUID(), supplierId })).items,
  );

/** Cancels a step's open request, and asks its supplier for all that the part lacks. */
export const useAskAgainInFull = () =>
  useSending(async ({ requestId, componentId, supplierId }) => {
    await requests.cancel({ id: requestId });
    return [await requests.send({ id: randomUUID(), componentId, supplierId })];
  });

import { movedTo } from '@packaging-tracker/rules/calendar';
import { isOpen } from '@packaging-tracker/rules/requests/states';
import { may } from '@packaging-tracker/rules/roles';
import { useStore } from 'zustand';

import { requests } from '../services/api/requests';
import { keys } from '../services/keys';
import { requestStore } from '../services/offline/requests';
import { useCache } from './useFiles';
import { useToday } from './useNextStep';
import { useNow } from './useNow';
import { useServerAction, useWorkspaceQuery } from './useServerData';
import { useWorkspace } from './useWorkspace';

const FIRST_DELIVERY_POLL_MS = 2_000;
const OPEN_POLL_MS = 15_000;

/** What a request that is sent or cancelled can change. */
export const REQUEST_RELOADS = [
  keys.requests,
  keys.suppliers,
  keys.sku(),
  keys.nextStep,
  keys.actionPlan(),
];

export const useMayAsk = () => may(useWorkspace().role, 'askSupplier');

/** The phone's time of day on the server's date, so that a wrong date on the phone expires nothing. */
export const useServerNow = () => movedTo(useToday(), useNow());

export const useRequestStore = () => requestStore(useCache());

export const useStoredRequests = (select) => useStore(useRequestStore().state, select);

/** Gives a function that stores the requests that a write to the server returned. */
export function useRememberRequests() {
  const store = useRequestStore();
  return (items) => store.put(items, Date.now());
}

function pollInterval(request) {
  if (request?.delivery === 'queued' && !request.deliveryError) return FIRST_DELIVERY_POLL_MS;
  return request && (isOpen(request.state) || request.answer?.review.status === 'pending')
    ? OPEN_POLL_MS
    : false;
}

/** A query whose `data` is the stored request. Fetching only brings the store up to date. */
export function useRequest(id) {
  const store = useRequestStore();
  const copy = useStoredRequests(({ copies }) => copies.get(id));
  const listedAt = useStoredRequests((state) => state.listedAt);
  const loaded = useStoredRequests((state) => state.loaded);

  async function refresh() {
    const fetchedAt = Date.now();
    await store.put([await requests.detail(id)], fetchedAt);
    return null;
  }
  const query = useWorkspaceQuery(keys.request(id), refresh, {
    persist: false,
    staleTime: 0,
    refetchInterval: pollInterval(copy?.request),
  });
  return {
    ...query,
    data: copy?.request,
    dataUpdatedAt: copy ? Math.max(copy.fetchedAt, listedAt, query.dataUpdatedAt) : 0,
    error: loaded ? query.error : null,
  };
}

function useRequestAction(write) {
  const remember = useRememberRequests();
  return useServerAction(write, {
    reloads: REQUEST_RELOADS,
    onSuccess: (request) => remember([request]),
  });
}

export const useCancelRequest = () => useRequestAction(requests.cancel);

export const useResendRequest = () => useRequestAction(requests.resend);

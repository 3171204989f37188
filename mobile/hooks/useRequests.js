import { movedTo } from '@packaging-tracker/rules/calendar';
import { isOpen } from '@packaging-tracker/rules/requests/states';
import { may } from '@packaging-tracker/rules/roles';

import { requests } from '../services/api/requests';
import { queryClient } from '../services/queries';
import { workspaceKey } from '../services/scope';
import { useToday } from './useNextStep';
import { useNow } from './useNow';
import { useServerAction, useWorkspaceQuery } from './useServerData';
import { useWorkspace } from './useWorkspace';

const FIRST_DELIVERY_POLL_MS = 2_000;
const OPEN_POLL_MS = 15_000;

/** What a request that is sent or cancelled can change. */
export const REQUEST_RELOADS = [['requests'], ['sku'], ['next-step'], ['action-plan']];

export const useMayAsk = () => may(useWorkspace().role, 'askSupplier');

/** The phone's time of day on the server's date, so that a wrong date on the phone expires nothing. */
export const useServerNow = () => movedTo(useToday(), useNow());

/** The newest copy in any list that is loaded, so that a request opens at once, and offline. */
function listedCopy(id) {
  const copies = [['requests', 'list'], ['all-requests'], ['sku'], ['kept-sku']]
    .flatMap((key) => queryClient.getQueryCache().findAll({ queryKey: workspaceKey(...key) }))
    .map(({ state: { data, dataUpdatedAt } }) => {
      const listed = data?.pages?.flatMap(({ items }) => items) ?? (data?.sku ?? data)?.requests;
      return {
        data: listed?.find((request) => request.id === id),
        dataUpdatedAt: data?.fetchedAt ?? dataUpdatedAt,
      };
    });
  return copies.filter(({ data }) => data).sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

function pollInterval({ state: { data } }) {
  if (data?.delivery === 'queued' && !data.deliveryError) return FIRST_DELIVERY_POLL_MS;
  return data && (isOpen(data.state) || data.answer?.review.status === 'pending')
    ? OPEN_POLL_MS
    : false;
}

export function useRequest(id) {
  const options = { refetchInterval: pollInterval, staleTime: 0 };
  const query = useWorkspaceQuery(['requests', 'one', id], () => requests.detail(id), options);
  const copy = listedCopy(id);
  return copy?.dataUpdatedAt > query.dataUpdatedAt ? { ...query, ...copy } : query;
}

export const rememberRequest = (request) =>
  queryClient.setQueryData(workspaceKey('requests', 'one', request.id), request);

export const useCancelRequest = () =>
  useServerAction(requests.cancel, { reloads: REQUEST_RELOADS, onSuccess: rememberRequest });

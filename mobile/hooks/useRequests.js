import { brusselsDate, daysBetween } from '@packaging-tracker/rules/calendar';
import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { isOpen, stateAt } from '@packaging-tracker/rules/requests/states';
import { may } from '@packaging-tracker/rules/roles';
import { searchWordsOf } from '@packaging-tracker/rules/search';
import { useEffect, useState } from 'react';

import { requests } from '../services/api/requests';
import { queryClient } from '../services/queries';
import { workspaceKey } from '../services/scope';
import { useToday } from './useNextStep';
import { useNow } from './useNow';
import { useOnline } from './useOnline';
import { useServerAction, useWorkspacePages, useWorkspaceQuery } from './useServerData';
import { useWorkspace } from './useWorkspace';

const DAY_MS = 86_400_000;
const TYPING_PAUSE_MS = 300;
const FIRST_DELIVERY_POLL_MS = 2_000;
const OPEN_POLL_MS = 15_000;

/** What a request that is sent or cancelled can change. */
export const REQUEST_RELOADS = [['requests'], ['sku'], ['next-step'], ['action-plan']];

export const useMayAsk = () => may(useWorkspace().role, 'askSupplier');

/** The phone's time of day on the server's date, so that a wrong date on the phone expires nothing. */
export function useServerNow() {
  const now = useNow();
  return now + daysBetween(brusselsDate(now), useToday()) * DAY_MS;
}

function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

function matching(items, { state, search }, now) {
  const words = searchWordsOf(search);
  const inState = (current) => !state || (state === 'open' ? isOpen(current) : current === state);
  return items?.filter(
    (request) =>
      inState(stateAt(request, now)) && words.every((word) => searchTextOf(request).includes(word)),
  );
}

/**
 * The requests in a `state` that match `search`. The device narrows the stored list itself, and
 * asks the server only when that list has more pages. `partial` says that it could not.
 */
export function useRequestList({ state, search }) {
  const now = useServerNow();
  const online = useOnline();
  const all = useWorkspacePages(['requests', 'list'], (cursor) => requests.page({ cursor }));
  const settled = useSettled(search.trim());
  const needsServer = Boolean(all.hasNextPage && (state || settled));
  const found = useWorkspacePages(
    ['requests', 'list', state, settled],
    (cursor) => requests.page({ cursor, state: state ?? undefined, search: settled }),
    { enabled: needsServer, persist: !settled },
  );
  if (needsServer && (online || found.data)) return found;
  return {
    ...all,
    data: matching(all.data, { state, search: all.hasNextPage ? settled : search }, now),
    hasNextPage: all.hasNextPage && !needsServer,
    partial: needsServer,
  };
}

/** The newest copy in any list that is loaded, so that a request opens at once, and offline. */
function listedCopy(id) {
  const copies = [['requests', 'list'], ['sku'], ['kept-sku']]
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

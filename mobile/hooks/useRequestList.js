import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { isOpen, stateAt } from '@packaging-tracker/rules/requests/states';
import { searchWordsOf } from '@packaging-tracker/rules/search';
import { useMemo } from 'react';

import { requests } from '../services/api/requests';
import { keys } from '../services/keys';
import { requestsIn } from '../services/offline/requests';
import { useRequestStore, useServerNow, useStoredRequests } from './useRequests';
import { useWorkspaceQuery } from './useServerData';

/** Each page is stored as it comes, so the newest requests show while the rest arrive. */
async function refreshList(store, signal) {
  const listedAt = Date.now();
  const ids = new Set();
  let cursor;
  do {
    const page = await requests.page(cursor, { signal });
    for (const { id } of page.items) ids.add(id);
    await store.put(page.items, listedAt);
    cursor = page.nextCursor;
  } while (cursor);
  await store.completeList(ids, listedAt);
  return null;
}

function isIn(state, request, now) {
  if (state === 'review') return request.answer?.review.status === 'pending';
  // A late answer leaves its request expired.
  if (state === 'answered' && request.answer) return true;
  const current = stateAt(request, now);
  return !state || (state === 'open' ? isOpen(current) : current === state);
}

const orderOf = ({ dueAt, id }) => dueAt + id;

const searchable = (copies) =>
  requestsIn(copies)
    .map((request) => ({ request, text: searchTextOf(request), order: orderOf(request) }))
    .sort((a, b) => (a.order < b.order ? 1 : -1));

/**
 * The stored requests in a `state` that match `search`, newest first. `partial` says that the
 * device has never held the whole list, and can't get it now.
 */
export function useRequestList({ state, search }) {
  const now = useServerNow();
  const store = useRequestStore();
  const { copies, listedAt, loaded } = useStoredRequests();
  const query = useWorkspaceQuery(keys.requestList, ({ signal }) => refreshList(store, signal), {
    persist: false,
  });

  const entries = useMemo(() => searchable(copies), [copies]);
  const found = useMemo(() => {
    const words = searchWordsOf(search);
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ request }) => request)
      .filter((request) => isIn(state, request, now));
  }, [entries, search, state, now]);

  const error = loaded ? query.error : null;
  const partial = !listedAt && Boolean(error) && copies.size > 0;
  // Until the first whole list has come, finding nothing doesn't mean that there is nothing.
  const known = listedAt > 0 || partial || found.length > 0;
  return { ...query, error, data: known ? found : undefined, dataUpdatedAt: listedAt, partial };
}

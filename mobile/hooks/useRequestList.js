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

const isToReview = ({ answer }) => answer?.review.status === 'pending';

function isIn(state, request, now) {
  if (state === 'review') return isToReview(request);
  // One that was answered late stays expired, and is listed under both.
  if (state === 'answered' && request.answer) return true;
  const current = stateAt(request, now);
  return !state || (state === 'open' ? isOpen(current) : current === state);
}

/** One row for each answer to review: its most flagged request, with the count of its `parts`. */
function byAnswer(found) {
  const rows = new Map();
  for (const request of found) {
    const key = isToReview(request) ? `answer ${request.answer.id}` : request.id;
    const row = rows.get(key);
    const lead = row && request.answer.flags.length <= row.answer.flags.length ? row : request;
    rows.set(key, row ? { ...lead, parts: (row.parts ?? 1) + 1 } : request);
  }
  return [...rows.values()];
}

const orderOf = ({ dueAt, id }) => dueAt + id;

const searchable = (copies) =>
  requestsIn(copies)
    .map((request) => ({ request, text: searchTextOf(request), order: orderOf(request) }))
    .sort((a, b) => (a.order < b.order ? 1 : -1));

/**
 * The stored requests in a `state` that match `search`, or a supplier's, newest first. `partial`
 * says that the device has never held the whole list, and can't get it now.
 */
export function useRequestList({ state, search = '', supplierId }) {
  const now = useServerNow();
  const store = useRequestStore();
  const { copies, listedAt, loaded } = useStoredRequests();
  const query = useWorkspaceQuery(keys.requestList, ({ signal }) => refreshList(store, signal), {
    persist: false,
  });

  const entries = useMemo(() => searchable(copies), [copies]);
  const found = useMemo(() => {
    const words = searchWordsOf(search);
    const matching = entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ request }) => request)
      .filter((request) => isIn(state, request, now))
      .filter((request) => !supplierId || request.supplierId === supplierId);
    return byAnswer(matching);
  }, [entries, search, state, supplierId, now]);

  const error = loaded ? query.error : null;
  const partial = !listedAt && Boolean(error) && copies.size > 0;
  // Until the first whole list has come, finding nothing doesn't mean that there is nothing.
  const known = listedAt > 0 || partial || found.length > 0;
  return { ...query, error, data: known ? found : undefined, dataUpdatedAt: listedAt, partial };
}

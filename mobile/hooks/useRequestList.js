import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { isOpen, stateAt } from '@packaging-tracker/rules/requests/states';
import { searchWordsOf } from '@packaging-tracker/rules/search';
import { useEffect, useState } from 'react';

import { requests } from '../services/api/requests';
import { useOnline } from './useOnline';
import { useServerNow } from './useRequests';
import { useWorkspacePages, useWorkspaceQuery } from './useServerData';

const TYPING_PAUSE_MS = 300;
const WHOLE_COPY_FRESH_MS = 5 * 60_000;

function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

function isIn(state, request, now) {
  if (state === 'review') return request.answer?.review.status === 'pending';
  const current = stateAt(request, now);
  return !state || (state === 'open' ? isOpen(current) : current === state);
}

function matching(items, { state, search }, now) {
  const words = searchWordsOf(search);
  return items?.filter(
    (request) =>
      isIn(state, request, now) && words.every((word) => searchTextOf(request).includes(word)),
  );
}

/** The loaded pages, then the rest from the whole copy, dated by the older of the two. */
function completed(pages, copy) {
  const loaded = new Set(pages.data.map(({ id }) => id));
  return {
    ...pages,
    data: [...pages.data, ...copy.data.requests.filter(({ id }) => !loaded.has(id))],
    dataUpdatedAt: Math.min(pages.dataUpdatedAt, copy.dataUpdatedAt),
    hasNextPage: false,
  };
}

/**
 * The requests in a `state` that match `search`. A list of one page is narrowed on the device. A
 * longer one is paged and narrowed by the server, and a whole copy is kept for when that cannot be
 * reached. `partial` says that there is no such copy yet.
 */
export function useRequestList({ state, search }) {
  const now = useServerNow();
  const online = useOnline();
  const settled = useSettled(search.trim());
  const pages = useWorkspacePages(['requests', 'list'], (cursor) => requests.page({ cursor }));
  const isLong = Boolean(pages.hasNextPage);
  const needsServer = isLong && Boolean(state || settled);
  const found = useWorkspacePages(
    ['requests', 'list', state, settled],
    (cursor) => requests.page({ cursor, state: state ?? undefined, search: settled }),
    { enabled: needsServer && online, persist: false },
  );
  const copy = useWorkspaceQuery(
    ['all-requests'],
    async () => ({ requests: await requests.all() }),
    {
      enabled: isLong,
      staleTime: WHOLE_COPY_FRESH_MS,
    },
  );

  const served = needsServer ? found : pages;
  if (isLong && online && !served.error) return served;
  const stored = isLong && copy.data ? completed(pages, copy) : pages;
  return {
    ...stored,
    error: served.error ?? stored.error,
    data: matching(stored.data, { state, search }, now),
    hasNextPage: false,
    partial: stored.hasNextPage,
  };
}

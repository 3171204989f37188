import { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { isOnline } from '../stores/connection';
import { storage } from './device/storage';

const FRESH_MS = 5_000;
const PREFIX = 'tanstack-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query still runs: it finds its stored answer, or fails at once.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && !error.refused && isOnline(),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Each query is stored on its own, so a screen reads only what it shows. */
const stored = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  refetchOnRestore: 'always',
  serialize: (query) => query,
  deserialize: (query) => query,
  storage: {
    getItem: storage.get,
    removeItem: storage.remove,
    // A query that has left the cache was wiped. On a full disk the answer still shows.
    setItem: (key, query) =>
      queryClient.getQueryCache().get(query.queryHash) && storage.set(key, query).catch(() => {}),
  },
});

export const persister = stored.persisterFn;

queryClient.getQueryCache().subscribe(({ action, query }) => {
  if (action?.manual && query.options.persister) stored.persistQuery(query);
});

/** Removes the stored answers in a `scope` whose key matches, and those that no screen is showing. */
export function dropStored(scope, matches) {
  const inScope = ([first, ...key]) => first === scope && matches(key);
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0 && inScope(query.queryKey),
  });
  return storage.removeWhere(
    (name) => name.startsWith(`${PREFIX}-`) && inScope(JSON.parse(name.slice(PREFIX.length + 1))),
  );
}

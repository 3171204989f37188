import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { ApiError } from '../services/api/errors';
import { persister, queryClient } from '../services/queries';
import { userKey, userScope, workspaceKey, workspaceScope } from '../services/scope';
import { useSessionStore } from '../stores/session';

export { messageOf } from '../services/api/errors';

/** Query options that discard the answer if the user or workspace changed while it was on its way. */
function scoped(currentScope, key, load, { persist = true, ...options } = {}) {
  const scope = currentScope();
  const assertScope = () => {
    if (currentScope() !== scope) throw new ApiError();
  };
  return {
    queryKey: [scope, ...key],
    async queryFn(context) {
      assertScope();
      const answer = await load(context);
      assertScope();
      return answer;
    },
    persister: persist ? persister : undefined,
    ...options,
  };
}

/** Data of the active workspace: the stored answer first, then the server's. */
export function useWorkspaceQuery(key, load, options) {
  const workspaceId = useSessionStore((state) => state.workspaceId);
  const enabled = Boolean(workspaceId) && (options?.enabled ?? true);
  return useQuery(scoped(workspaceScope, key, load, { ...options, enabled }));
}

/** Data that belongs to the user, whichever workspace is active. */
export function useUserQuery(key, load, options) {
  const signedIn = useSessionStore((state) => Boolean(state.user));
  const enabled = signedIn && (options?.enabled ?? true);
  return useQuery(scoped(userScope, key, load, { ...options, enabled }));
}

const JOIN_RUNNING = { cancelRefetch: false };

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

function usePages(currentScope, key, loadPage, options) {
  const query = useInfiniteQuery(
    scoped(currentScope, key, ({ pageParam }) => loadPage(pageParam ?? undefined), {
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: joinPages,
      ...options,
    }),
  );
  async function loadMore() {
    if (!query.hasNextPage) return;
    // A reload finishes first: cancelling it would leave the earlier pages stale.
    if (query.isRefetching) await query.refetch(JOIN_RUNNING);
    await query.fetchNextPage(JOIN_RUNNING);
  }
  return { ...query, loadMore };
}

/** A paged list of the active workspace. `loadPage(cursor)` gives a page; `data` is the items. */
export const useWorkspacePages = (key, loadPage, options) =>
  usePages(workspaceScope, key, loadPage, options);

/** The same for a list that belongs to the user. */
export const useUserPages = (key, loadPage, options) => usePages(userScope, key, loadPage, options);

/** Reloads every query, of the user or the workspace, whose key starts with one of `starts`. */
export const reload = (...starts) =>
  Promise.all(
    starts
      .flatMap((key) => [userKey(...key), workspaceKey(...key)])
      .map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );

/** A write to the server. Whether it succeeds or not, the keys in `reloads` are loaded again. */
export const useServerAction = (mutationFn, { reloads = [], ...options } = {}) =>
  useMutation({ mutationFn, onSettled: () => void reload(...reloads), ...options });

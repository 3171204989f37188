import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useSessionStore } from '../stores/session';
import { useWide } from './useLayout';

/**
 * The record that is open beside a list, kept in the route's parameter `name`. On a narrow window
 * `open` leads to the record's own route, at `pathname`, instead.
 */
export function useOpenRecord(name, pathname) {
  const { [name]: id, workspace: chosenIn } = useLocalSearchParams();
  const workspace = useSessionStore((state) => state.workspaceId);
  const navigation = useNavigation();
  const wide = useWide();

  // The parameters outlast a change of workspace, so they say which one the choice was made in.
  useEffect(() => {
    if (id && !chosenIn) navigation.setParams({ workspace });
  }, [id, chosenIn, workspace, navigation]);

  const open = useCallback(
    (openId) =>
      wide
        ? navigation.setParams({ [name]: openId, workspace })
        : router.push({ pathname, params: { id: openId, from: 'list' } }),
    [wide, navigation, name, workspace, pathname],
  );
  const close = useCallback(
    () => navigation.setParams({ [name]: undefined, workspace: undefined }),
    [navigation, name],
  );
  return { openId: chosenIn && chosenIn !== workspace ? undefined : id, open, close };
}

/** For a record's own route: once the window is wide, one opened from its list moves beside it. */
export function useMoveBesideList(name, pathname) {
  const { id, from } = useLocalSearchParams();
  const workspace = useSessionStore((state) => state.workspaceId);
  const focused = useIsFocused();
  const moves = useWide() && focused && from === 'list';
  useEffect(() => {
    if (moves) router.dismissTo({ pathname, params: { [name]: id, workspace } });
  }, [moves, pathname, name, id, workspace]);
}

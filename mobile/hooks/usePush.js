import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { push } from '../services/device/push';
import { keys } from '../services/keys';
import { chooseWorkspace } from '../services/session';
import { useLockStore } from '../stores/lock';
import { usePermissionStore } from '../stores/notificationPermission';
import { openTarget, usePendingTargetStore } from '../stores/pendingTarget';
import { useSettingsStore } from '../stores/settings';
import { toast } from '../stores/toast';
import { routeFor } from '../utils/targets';
import { targetOf, useMarkRead, useInbox } from './useInbox';
import { reload } from './useServerData';
import { useWorkspace, useWorkspaces } from './useWorkspace';

const POLL_MS = 60_000;
const MOST_ALERTS_AT_ONCE = 3;

export const usePermission = () => usePermissionStore((state) => state.permission);

/** Asks the user, unless they have answered before. Gives whether notifications may be shown. */
export async function askPermission() {
  const permission = await push.register();
  usePermissionStore.setState({ permission });
  return permission === 'granted';
}

/** The permission is changed in the system's settings, so it is read again on each return. */
function usePermissionWatch() {
  useEffect(() => {
    const read = async () => usePermissionStore.setState({ permission: await push.permission() });
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription?.remove();
  }, []);
}

/** Local push: polls the server's list, and emits what is new in it. */
function useLocalPush() {
  const { data } = useInbox({ refetchInterval: POLL_MS });
  const enabled = useSettingsStore((state) => state.pushEnabled);
  const newestSeen = useRef(null);

  useEffect(() => {
    if (!data) return;
    const since = newestSeen.current;
    const fresh = data.filter(({ id }) => id > (since ?? ''));
    newestSeen.current = fresh[0]?.id ?? since ?? '';
    if (since === null || !enabled) return;
    for (const item of fresh.filter(({ readAt }) => !readAt).slice(0, MOST_ALERTS_AT_ONCE)) {
      push.emit({ id: item.id, title: item.title, body: item.body, target: targetOf(item) });
    }
  }, [data, enabled]);
}

/** Opens the pending target once the app is unlocked and in the target's workspace. */
function useTargetOpening() {
  const { t } = useTranslation('notifications');
  const target = usePendingTargetStore((state) => state.target);
  // On the way back to the front it is not yet known whether the lock is due.
  const shut = useLockStore((state) => state.locked || state.concealed);
  const activeId = useWorkspace()?.id;
  const { data: workspaces } = useWorkspaces();
  const { mutate: markRead } = useMarkRead();

  useEffect(() => {
    if (!target || shut) return;
    const workspaceId = target.workspaceId ?? activeId;
    if (!workspaces.some(({ id }) => id === workspaceId)) {
      openTarget(null);
      toast.error(t('workspaceGone'));
    } else if (workspaceId !== activeId) {
      router.dismissTo('/');
      chooseWorkspace(workspaceId);
    } else {
      openTarget(null);
      // The news is that something changed, so what is cached about it is out of date.
      reload(keys.everything);
      if (target.notificationId) markRead(target.notificationId);
      const route = routeFor(target);
      if (route) router.push(route);
    }
  }, [target, shut, activeId, workspaces, markRead, t]);
}

function handleMessage({ opened, unseen, target, title }) {
  if (opened) openTarget(target);
  else if (unseen) toast.info(title);
}

/** Everything about notifications that runs whichever screen is open. */
export function usePush() {
  usePermissionWatch();
  useLocalPush();
  useTargetOpening();
  useEffect(() => push.onMessage(handleMessage), []);
}

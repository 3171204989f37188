import { router, useGlobalSearchParams, useSegments } from 'expo-router';
import { useEffect, useState } from 'react';

import { storage } from '../services/device/storage';
import { workspaceScope } from '../services/scope';
import { useLockStore } from '../stores/lock';
import { usePendingTargetStore } from '../stores/pendingTarget';
import { useSettingsStore } from '../stores/settings';

const HOME = '/';
const isGroup = (segment) => segment.startsWith('(');

let launching = true;

/**
 * With the lock on, unlocking a cold start opens the last screen. A phone launches the app at its
 * root, so the screen is stored. A link or notification that launched the app comes first.
 */
export function useLastScreen() {
  const [key] = useState(() => `${workspaceScope()}last-screen`);
  const enabled = useSettingsStore((state) => state.lockEnabled);
  const locked = useLockStore((state) => state.locked);
  const pathname = `/${useSegments()
    .filter((segment) => !isGroup(segment))
    .join('/')}`;
  const screen = JSON.stringify({ pathname, params: useGlobalSearchParams() });
  const [restoring, setRestoring] = useState(launching && enabled);
  const tapped = usePendingTargetStore((state) => state.target !== null);
  if (restoring && tapped) setRestoring(false);

  // Not behind the lock, where the scanner would read codes and ask for the camera.
  useEffect(() => {
    launching = false;
    if (!restoring || locked) return undefined;
    let current = true;
    storage.get(key).then((last) => {
      if (!current) return;
      if (pathname === HOME && last && last.pathname !== HOME) router.navigate(last);
      setRestoring(false);
    });
    return () => void (current = false);
  }, [restoring, locked, key, pathname]);

  useEffect(() => {
    if (enabled && !restoring) storage.set(key, JSON.parse(screen)).catch(() => {});
  }, [enabled, restoring, key, screen]);
}

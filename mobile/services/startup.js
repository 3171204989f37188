import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isOnline, useConnectionStore } from '../stores/connection';
import { revokeRetiredTokens } from './api/tokens';
import { keepProbing } from './api/transport';
import { watchNetwork } from './device/network';
import { keepAppOnDevice } from './device/shell';
import { restoreLanguage, sendLanguage } from './language';
import { startLock } from './lock';
import { restoreSession } from './session';
import { restoreSettings } from './settings';

function watchConnection() {
  // The app decides what online means, in place of React Query's own listener.
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state) => setOnline(isOnline(state))),
  );
  useConnectionStore.subscribe((state, before) => {
    if (!isOnline(state) || isOnline(before)) return;
    revokeRetiredTokens();
    sendLanguage();
  });
  watchNetwork((hasNetwork) => useConnectionStore.setState({ hasNetwork, serverAnswers: true }));
  keepProbing();
}

export async function startApp() {
  watchConnection();
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  keepAppOnDevice();
  await Promise.all([restoreLanguage(), restoreSettings()]);
  startLock();
  await restoreSession();
  sendLanguage();
}

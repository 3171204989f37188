import { AppState } from 'react-native';

import { useLockStore } from '../../stores/lock';

function isInSight() {
  const { locked, concealed } = useLockStore.getState();
  return !locked && !concealed && AppState.currentState !== 'background';
}

/** Resolves once the app is in front and unlocked. The system's sheets would open above the lock. */
export const whenInSight = () =>
  new Promise((resolve) => {
    function check() {
      if (!isInSight()) return;
      returns?.remove();
      stopWatching();
      resolve();
    }
    const returns = AppState.addEventListener('change', check);
    const stopWatching = useLockStore.subscribe(check);
    check();
  });

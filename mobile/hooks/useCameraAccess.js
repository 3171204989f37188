import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { prepareDecoder } from '../services/device/barcodeDecoder';

async function check({ ask }) {
  let permission = await Camera.getCameraPermissionsAsync();
  if (ask && !permission.granted && permission.canAskAgain) {
    permission = await Camera.requestCameraPermissionsAsync();
  }
  if (!permission.granted) return 'denied';
  await prepareDecoder();
  return 'ready';
}

/** `status` is checking, ready, denied or unavailable. It is checked again on return from Settings. */
export function useCameraAccess() {
  const [status, setStatus] = useState('checking');
  const update = useCallback(
    (options) => check(options).then(setStatus, () => setStatus('unavailable')),
    [],
  );

  useEffect(() => {
    let subscription;
    let mounted = true;
    // The system's question itself takes the app out of the foreground, so listening starts after.
    update({ ask: true }).then(() => {
      if (!mounted) return;
      subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') update({ ask: false });
      });
    });
    return () => {
      mounted = false;
      subscription?.remove();
    };
  }, [update]);

  return {
    status,
    blocked: status === 'denied' || status === 'unavailable',
    fail: () => setStatus('unavailable'),
    retry: () => update({ ask: true }),
  };
}

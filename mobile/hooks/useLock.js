import { useEffect, useRef } from 'react';

import { biometrics } from '../services/device/biometrics';
import { FAILURES_BEFORE_PASSCODE, unlock } from '../services/lock';
import { useLockStore } from '../stores/lock';

/** For the lock screen. It prompts by itself once: a second time would trap whoever cancels. */
export function useUnlock() {
  const { concealed, failures, outcome } = useLockStore();
  const prompted = useRef(!biometrics.promptsUnasked);
  useEffect(() => {
    if (concealed || prompted.current) return;
    prompted.current = true;
    unlock();
  }, [concealed]);
  return { unlock, outcome, passcodeOffered: failures >= FAILURES_BEFORE_PASSCODE };
}

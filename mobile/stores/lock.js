import { create } from 'zustand';

/**
 * Only services/lock changes this store. `concealed` is set while the lock is on and the app is not
 * in front. `outcome` is that of the last try to unlock.
 */
export const useLockStore = create(() => ({
  locked: false,
  concealed: false,
  failures: 0,
  outcome: null,
}));

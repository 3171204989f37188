import { create } from 'zustand';

/**
 * `status` is starting, signedOut or signedIn. `endedByServer` is set when a refused refresh, not
 * the user, ended the last session. Only services/session changes this store.
 */
export const useSessionStore = create(() => ({
  status: 'starting',
  user: null,
  workspaceId: null,
  deviceId: null,
  endedByServer: false,
}));

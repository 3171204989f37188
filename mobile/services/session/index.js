import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useSessionStore } from '../../stores/session';
import { accounts } from '../api/accounts';
import { bindSession } from '../api/client';
import { ApiError } from '../api/errors';
import {
  openTokens,
  retireRefreshToken,
  revokeRetiredTokens,
  saveRefreshToken,
} from '../api/tokens';
import { storage } from '../device/storage';
import { adoptAccountLanguage, restoreLanguage } from '../language';
import { finishLeaving, leaveRemovedWorkspace } from './membership';
import { restoreServer, sessionKey } from './server';
import { wipe } from './wipe';

export { chooseWorkspace, loadWorkspaces } from './membership';

const { getState, setState } = useSessionStore;

// For the account's list of devices. The server names a browser by itself.
const deviceName = Platform.OS === 'web' ? undefined : Constants.deviceName?.slice(0, 100);

function begin(user, accessToken) {
  const onRefused = () => end({ endedByServer: true });
  const tokens = openTokens({ userId: user.id, accessToken, onRefused });
  bindSession({ tokens, onRemoved: leaveRemovedWorkspace });
}

async function clearAway({ formerUserId, endedByServer }) {
  await retireRefreshToken(formerUserId).catch(() => {});
  await wipe({ userId: formerUserId });
  // The note stays, so that the sign-in screen can still say why it is there after a restart.
  if (!endedByServer) await storage.remove(sessionKey());
}

async function end({ endedByServer }) {
  const ended = { formerUserId: getState().user.id, endedByServer };
  bindSession(null);
  setState({ status: 'starting', user: null, workspaceId: null });
  try {
    // Noted first, so that a wipe that is cut short is finished at the next start.
    await storage.set(sessionKey(), ended).catch(() => storage.remove(sessionKey()));
    await clearAway(ended);
    await restoreLanguage();
  } finally {
    setState({ status: 'signedOut', endedByServer });
  }
  revokeRetiredTokens();
}

export async function restoreSession() {
  const deviceId = await restoreServer();
  const saved = await storage.get(sessionKey());
  if (saved?.formerUserId) await clearAway(saved);
  if (saved?.user) {
    await finishLeaving(saved.user.id);
    await restoreLanguage(saved.user.id);
    begin(saved.user);
  }
  setState(
    saved?.user
      ? { deviceId, status: 'signedIn', user: saved.user, workspaceId: saved.workspaceId }
      : { deviceId, status: 'signedOut', endedByServer: Boolean(saved?.endedByServer) },
  );
  revokeRetiredTokens();
}

export async function signIn({ email, password }) {
  const { deviceId } = getState();
  const credentials = { email, password, deviceId, deviceName };
  const { user, accessToken, refreshToken } = await accounts.signIn(credentials);
  // An invitation may have changed the server while this one was answering.
  if (!refreshToken || getState().deviceId !== deviceId) throw new ApiError();
  await saveRefreshToken(user.id, refreshToken);
  const session = { user, workspaceId: null };
  // Stored before it shows, in case the app is closed at once. On a full disk it lasts until then.
  await storage.set(sessionKey(), session).catch(() => {});
  await adoptAccountLanguage(user);
  begin(user, accessToken);
  setState({ ...session, status: 'signedIn', endedByServer: false });
}

export const signOut = () => end({ endedByServer: false });

import { randomUUID } from 'expo-crypto';

import { serverUrl } from '../../config/server';
import { useSessionStore } from '../../stores/session';
import { accounts } from '../api/accounts';
import { bindSession } from '../api/client';
import { ApiError } from '../api/errors';
import {
  forgetAllTokens,
  openTokens,
  retireRefreshToken,
  revokeRetiredTokens,
  saveRefreshToken,
} from '../api/tokens';
import { storage } from '../device/storage';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { userKey, userScope } from '../scope';
import { wipe } from './wipe';

// Both are kept for each server, so that a build for another address is never sent these tokens.
const DEVICE = `device@${serverUrl}`;
const SESSION = `session@${serverUrl}`;

const leavingKey = (userId) => `${userScope(userId)}leaving`;

const { getState, setState } = useSessionStore;

function remember(changes) {
  setState(changes);
  const { user, workspaceId } = getState();
  return storage.set(SESSION, { user, workspaceId });
}

function begin(user, accessToken) {
  const onRefused = () => end({ endedByServer: true });
  const tokens = openTokens({ userId: user.id, accessToken, onRefused });
  bindSession({ tokens, onRemoved: leaveRemovedWorkspace });
}

async function clearAway({ formerUserId, endedByServer }) {
  await retireRefreshToken(formerUserId).catch(() => {});
  await wipe({ userId: formerUserId });
  // The note stays, so that the sign-in screen can still say why it is there after a restart.
  if (!endedByServer) await storage.remove(SESSION);
}

async function end({ endedByServer }) {
  const ended = { formerUserId: getState().user.id, endedByServer };
  bindSession(null);
  setState({ status: 'starting', user: null, workspaceId: null });
  try {
    // Noted first, so that a wipe that is cut short is finished at the next start.
    await storage.set(SESSION, ended).catch(() => storage.remove(SESSION));
    await clearAway(ended);
  } finally {
    setState({ status: 'signedOut', endedByServer });
  }
  revokeRetiredTokens();
}

export async function restoreSession() {
  let deviceId = await storage.get(DEVICE);
  if (!deviceId) {
    // iOS keeps the keychain after an uninstall: a new install must not inherit its tokens.
    deviceId = randomUUID();
    await Promise.allSettled([forgetAllTokens(), storage.set(DEVICE, deviceId)]);
  }
  const saved = await storage.get(SESSION);
  if (saved?.formerUserId) await clearAway(saved);
  if (saved?.user) {
    await finishLeaving(saved.user.id);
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
  const { user, accessToken, refreshToken } = await accounts.signIn({ email, password, deviceId });
  if (!refreshToken) throw new ApiError();
  await saveRefreshToken(user.id, refreshToken);
  const session = { user, workspaceId: null };
  // Stored before it shows, in case the app is closed at once. On a full disk it lasts until then.
  await storage.set(SESSION, session).catch(() => {});
  begin(user, accessToken);
  setState({ ...session, status: 'signedIn', endedByServer: false });
}

export const signOut = () => end({ endedByServer: false });

export const chooseWorkspace = (workspaceId) => remember({ workspaceId });

async function finishLeaving(userId, workspaceId) {
  const leaving = workspaceId ?? (await storage.get(leavingKey(userId)));
  if (!leaving) return;
  await wipe({ userId, workspaceId: leaving });
  await storage.remove(leavingKey(userId));
}

async function forgetWorkspace(workspaceId) {
  const { user, workspaceId: active } = getState();
  // Noted first, so that a wipe that is cut short is finished at the next start, also offline.
  const noted = storage.set(leavingKey(user.id), workspaceId).catch(() => {});
  if (workspaceId === active) await remember({ workspaceId: null });
  await noted;
  await finishLeaving(user.id, workspaceId);
}

async function leaveRemovedWorkspace(workspaceId) {
  const queryKey = userKey(...keys.workspaces);
  queryClient.setQueryData(queryKey, (all) => all?.filter(({ id }) => id !== workspaceId));
  await forgetWorkspace(workspaceId);
  queryClient.invalidateQueries({ queryKey });
}

/** The user's workspaces. Any that the device knew and the server no longer lists is wiped. */
export async function loadWorkspaces() {
  const key = `${userScope()}known-workspaces`;
  const known = (await storage.get(key)) ?? [];
  const workspaces = await accounts.workspaces();
  const ids = workspaces.map(({ id }) => id);
  for (const id of known) if (!ids.includes(id)) await forgetWorkspace(id);
  await storage.set(key, ids).catch(() => {});
  return workspaces;
}

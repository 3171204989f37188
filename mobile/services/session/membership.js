import { i18n } from '../../localization';
import { formatsFor } from '../../localization/formats';
import { inform } from '../../stores/confirm';
import { useSessionStore } from '../../stores/session';
import { accounts } from '../api/accounts';
import { storage } from '../device/storage';
import { keys } from '../keys';
import { waitingPhotos } from '../photos/queue';
import { queryClient } from '../queries';
import { userKey, userScope } from '../scope';
import { sessionKey } from './server';
import { wipe } from './wipe';

const { getState, setState } = useSessionStore;

const leavingKey = (userId) => `${userScope(userId)}leaving`;

export function chooseWorkspace(workspaceId) {
  setState({ workspaceId });
  return storage.set(sessionKey(), { user: getState().user, workspaceId });
}

export async function finishLeaving(userId, workspaceId) {
  const leaving = workspaceId ?? (await storage.get(leavingKey(userId)));
  if (!leaving) return;
  await wipe({ userId, workspaceId: leaving });
  await storage.remove(leavingKey(userId));
}

async function forgetWorkspace(userId, workspaceId) {
  // Noted first, so that a wipe that is cut short is finished at the next start, also offline.
  const noted = storage.set(leavingKey(userId), workspaceId).catch(() => {});
  if (workspaceId === getState().workspaceId) await chooseWorkspace(null);
  await noted;
  await finishLeaving(userId, workspaceId);
}

function tellOfRemoval(names, lostPhotos) {
  const t = (key, values) => i18n.t(`account:removed.${key}`, values);
  const sentences = [t('message'), lostPhotos > 0 && t('photos', { count: lostPhotos })];
  inform({
    icon: 'account-remove-outline',
    title: names.length > 0 ? t('title', { names: formatsFor().list(names) }) : t('unnamed'),
    message: sentences.filter(Boolean).join('\n\n'),
  });
}

async function leave(userId, ids) {
  const isCurrentUser = () => getState().user?.id === userId;
  const photos = await waitingPhotos(userId);
  if (!isCurrentUser()) return;
  const queryKey = userKey(...keys.workspaces);
  const isLeft = ({ id }) => ids.includes(id);
  const names = (queryClient.getQueryData(queryKey) ?? []).filter(isLeft).map(({ name }) => name);
  const lostPhotos = photos.filter(({ workspaceId }) => ids.includes(workspaceId)).length;

  queryClient.setQueryData(queryKey, (all) => all?.filter((each) => !isLeft(each)));
  for (const id of ids) await forgetWorkspace(userId, id);
  if (isCurrentUser() && (names.length > 0 || lostPhotos > 0)) tellOfRemoval(names, lostPhotos);
}

let leaving = Promise.resolve();

/** Several calls are refused at once. They take turns, so only the first has anything to tell. */
function leaveInTurn(ids) {
  const userId = getState().user?.id;
  return (leaving = leaving.catch(() => {}).then(() => leave(userId, ids)));
}

export async function leaveRemovedWorkspace(workspaceId) {
  await leaveInTurn([workspaceId]);
  queryClient.invalidateQueries({ queryKey: userKey(...keys.workspaces) });
}

/** The user's workspaces. Any that the device knew and the server no longer lists is wiped. */
export async function loadWorkspaces() {
  const key = `${userScope()}known-workspaces`;
  // Unsent photos outlast a sign-out, which the list of known workspaces does not.
  const photos = await waitingPhotos(getState().user.id);
  const known = [...((await storage.get(key)) ?? []), ...photos.map((each) => each.workspaceId)];
  const workspaces = await accounts.workspaces();
  const ids = workspaces.map(({ id }) => id);
  const left = [...new Set(known)].filter((id) => !ids.includes(id));
  if (left.length > 0) await leaveInTurn(left);
  await storage.set(key, ids).catch(() => {});
  return workspaces;
}

import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { useSessionStore } from '../../stores/session';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { userScope } from '../scope';

const FRESH = { state: 'pending', attempts: 0, retryAt: 0, refusal: null };

/**
 * By user scope, what the server doesn't have yet, oldest first: photos, and the ids of photos that
 * were `deleted` while their upload may have arrived.
 */
export const usePhotoQueues = create(() => ({}));

let last = Promise.resolve();

/** Changes take turns, and each is saved before it is shown or sent. */
function changeQueue(userId, change) {
  const scope = userScope(userId);
  const result = last.then(async () => {
    const key = `${scope}unsent/photos`;
    const before = (await storage.get(key)) ?? [];
    const after = change(before);
    if (after.length === 0 && before.length > 0) await storage.remove(key);
    else if (after.length > 0 && after !== before) await storage.set(key, after);
    usePhotoQueues.setState({ [scope]: after });
    const paths = new Set(after.map(({ path }) => path));
    const dropped = before.filter(({ path }) => path && !paths.has(path));
    await Promise.allSettled(dropped.map(({ path }) => files.remove(path)));
    return after;
  });
  last = result.catch(() => {});
  return result;
}

export const loadQueue = (userId) => changeQueue(userId, (queue) => queue);

export const waitingPhotos = async (userId) =>
  (await loadQueue(userId)).filter(({ deleted }) => !deleted);

/** What becomes of a photo's upload must not touch the deletion that has taken its place. */
export const sameAs = (entry) => (other) =>
  other.id === entry.id && other.deleted === entry.deleted;

export const dropWhere = (userId, matches) =>
  changeQueue(userId, (queue) => queue.filter((photo) => !matches(photo)));

const amendWhere = (userId, matches, facts) =>
  changeQueue(userId, (queue) =>
    queue.map((photo) => (matches(photo) ? { ...photo, ...facts } : photo)),
  );

export const amendPhoto = (photo, facts) => amendWhere(photo.authorId, sameAs(photo), facts);

export const retryPhoto = (photo) => amendPhoto(photo, FRESH);

export const dropPhoto = (photo) => dropWhere(photo.authorId, sameAs(photo));

/** The device can't know whether an upload has arrived, so the server is told in any case. */
export const deleteUnsentPhoto = ({ id, authorId, workspaceId, skuId }) =>
  changeQueue(authorId, (queue) => [
    ...queue.filter((photo) => photo.id !== id),
    { ...FRESH, id, authorId, workspaceId, skuId, deleted: true },
  ]);

/** Ends the wait of every photo that wasn't refused. */
export const renewAttempts = (userId) => amendWhere(userId, (photo) => !photo.refusal, FRESH);

/**
 * `facts` are `{ skuId, skuCode, caption, takenAt }`. The id goes with every attempt, which is how
 * the server knows a repeat.
 */
export async function queuePhoto({ uri, ...facts }) {
  const { user, workspaceId } = useSessionStore.getState();
  const id = randomUUID();
  const path = `unsent-photos/${id}.jpg`;
  const photo = { ...FRESH, ...facts, id, authorId: user.id, workspaceId, path };
  try {
    await files.copyFrom(uri, path);
    await changeQueue(user.id, (queue) => [...queue, photo]);
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { useSessionStore } from '../../stores/session';
import { files } from '../device/files';
import { storage } from '../device/storage';
import { userScope } from '../scope';

const FRESH = { state: 'pending', attempts: 0, retryAt: 0, refusal: null };

/** By user id, the photos that the server doesn't have yet, oldest first. */
export const usePhotoQueues = create(() => ({}));

let last = Promise.resolve();

/** Changes take turns, and each is saved before it is shown or sent. */
function changeQueue(userId, change) {
  const result = last.then(async () => {
    const key = `${userScope(userId)}unsent/photos`;
    const before = (await storage.get(key)) ?? [];
    const after = change(before);
    if (after.length > 0) await storage.set(key, after);
    else if (before.length > 0) await storage.remove(key);
    usePhotoQueues.setState({ [userId]: after });
    const dropped = before.filter(({ id }) => !after.some((photo) => photo.id === id));
    await Promise.allSettled(dropped.map(({ path }) => files.remove(path)));
    return after;
  });
  last = result.catch(() => {});
  return result;
}

export const loadQueue = (userId) => changeQueue(userId, (queue) => queue);

export const dropWhere = (userId, matches) =>
  changeQueue(userId, (queue) => queue.filter((photo) => !matches(photo)));

const amendWhere = (userId, matches, facts) =>
  changeQueue(userId, (queue) =>
    queue.map((photo) => (matches(photo) ? { ...photo, ...facts } : photo)),
  );

export const amendPhoto = ({ authorId, id }, facts) =>
  amendWhere(authorId, (photo) => photo.id === id, facts);

export const retryPhoto = (photo) => amendPhoto(photo, FRESH);

export const dropPhoto = ({ authorId, id }) => dropWhere(authorId, (photo) => photo.id === id);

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

import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { may } from '@packaging-tracker/rules/roles';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { photos } from '../services/api/photos';
import { files } from '../services/device/files';
import { keys } from '../services/keys';
import { dropWhere, usePhotoQueues } from '../services/photos/queue';
import { startSending, useUploadStore } from '../services/photos/sender';
import { userScope } from '../services/scope';
import { useUser } from './useAccount';
import { useServerAction } from './useServerData';
import { useWorkspace } from './useWorkspace';

export { pickPhoto, takePhoto } from '../services/device/photoPicker';
export { removePhotoScraps } from '../services/device/photoScraps';
export { deleteUnsentPhoto, queuePhoto, retryPhoto } from '../services/photos/queue';

export const openPhotoForm = ({ id, code }) =>
  router.push({ pathname: '/add-photo', params: { sku: id, code } });

export function usePhotoSender() {
  const userId = useUser()?.id;
  useEffect(() => (userId ? startSending(userId) : undefined), [userId]);
}

const useQueue = () => {
  const scope = userScope(useUser()?.id);
  return usePhotoQueues((queues) => queues[scope]) ?? [];
};

/** The user's photos that are only on this device, from all their workspaces, newest first. */
export const useUnsentPhotos = () =>
  useQueue()
    .filter(({ deleted }) => !deleted)
    .reverse();

/** How much of a photo has gone, from 0 to 1, while it is being sent. */
export const useSentShare = ({ id }) =>
  useUploadStore(({ upload }) => (upload?.id === id ? upload.sent : undefined));

/** A SKU's photos, newest first, and whether the user can add another. */
export function usePhotos({ id: skuId, photos: stored = [] } = {}) {
  const deletions = useQueue().filter(({ deleted }) => deleted);
  const uploaded = stored.filter((photo) => !deletions.some(({ id }) => id === photo.id));
  const unsent = useUnsentPhotos().filter(
    (photo) => photo.skuId === skuId && !uploaded.some(({ id }) => id === photo.id),
  );
  return {
    unsent,
    uploaded,
    mayAdd: may(useWorkspace()?.role, 'uploadPhoto'),
    full: unsent.length + uploaded.length >= PHOTO_LIMITS.perSku,
  };
}

export function useDeletePhoto({ id, skuId }) {
  const userId = useUser()?.id;
  async function remove() {
    // If the reply to its upload was lost, it is still queued, and would show as pending.
    await dropWhere(userId, (photo) => photo.id === id);
    await photos.remove(id);
  }
  return useServerAction(remove, { reloads: [keys.sku(skuId)] });
}

export function useUnsentUri({ path }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    const opening = files.open(path).catch(() => null);
    opening.then((file) => setUri(file?.uri));
    return () => void opening.then((file) => file?.release());
  }, [path]);
  return uri;
}

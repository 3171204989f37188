import { useEffect, useState } from 'react';

import { photos } from '../services/api/photos';
import { files } from '../services/device/files';
import { usePhotoQueues } from '../services/photos/queue';
import { startSending } from '../services/photos/sender';
import { useUser } from './useAccount';
import { useServerAction } from './useServerData';

export { pickPhoto } from '../services/device/photoPicker';
export { dropPhoto, queuePhoto, retryPhoto } from '../services/photos/queue';

export function usePhotoSender() {
  const userId = useUser()?.id;
  useEffect(() => (userId ? startSending(userId) : undefined), [userId]);
}

/** A SKU's photos, newest first: those still on the device, then the server's. */
export function usePhotos({ id: skuId, photos: uploaded = [] }) {
  const userId = useUser()?.id;
  const queue = usePhotoQueues((queues) => queues[userId]) ?? [];
  const unsent = queue.filter(
    (photo) => photo.skuId === skuId && !uploaded.some(({ id }) => id === photo.id),
  );
  return { unsent: unsent.reverse(), uploaded };
}

export const useDeletePhoto = ({ id, skuId }) =>
  useServerAction(() => photos.remove(id), { reloads: [['sku', skuId]] });

export function useUnsentUri({ path }) {
  const [uri, setUri] = useState();
  useEffect(() => {
    const opening = files.open(path).catch(() => null);
    opening.then((file) => setUri(file?.uri));
    return () => void opening.then((file) => file?.release());
  }, [path]);
  return uri;
}

import { create } from 'zustand';

import { isOnline, useConnectionStore } from '../../stores/connection';
import { photos } from '../api/photos';
import { userScope } from '../scope';
import { showArrived, showDeleted, showRefused } from './outcomes';
import { amendPhoto, dropPhoto, renewAttempts, sameAs, usePhotoQueues } from './queue';

const FIRST_WAIT_MS = 5_000;
const LONGEST_WAIT_MS = 5 * 60_000;
// On a weak signal a photo may take any time, so only silence counts as a timeout. Bytes that wait
// in the network's buffers are silent too, so each attempt is given longer than the one before.
const silenceMs = ({ attempts }) => Math.min(attempts + 1, 5) * 60_000;

/** `upload` is `{ id, sent }` for the photo on its way, where `sent` runs from 0 to 1. */
export const useUploadStore = create(() => ({ upload: null }));

const isRefusal = (error) => error.refused && error.status !== 401;

const failure = ({ attempts }, error) => ({
  state: 'failed',
  refusal: isRefusal(error) ? error.message : null,
  attempts: attempts + 1,
  retryAt: Date.now() + Math.min(FIRST_WAIT_MS * 2 ** attempts, LONGEST_WAIT_MS),
});

async function upload(photo, controller) {
  let silence;
  function onProgress(sent) {
    // The last report can come after the reply.
    if (controller.signal.aborted) return;
    clearTimeout(silence);
    silence = setTimeout(() => controller.abort(), silenceMs(photo));
    useUploadStore.setState({ upload: { id: photo.id, sent } });
  }
  onProgress(0);
  try {
    return await photos.upload(photo, { signal: controller.signal, onProgress });
  } finally {
    controller.abort();
    clearTimeout(silence);
  }
}

/** Sends a user's queue, of all their workspaces, one photo at a time. Gives a way to stop. */
export function startSending(userId) {
  const scope = userScope(userId);
  let stopped = false;
  let current = null;
  let timer;

  async function send({ photo, controller }) {
    try {
      if (photo.deleted) await photos.withdraw(photo).then(() => showDeleted(photo));
      else await showArrived(photo, await upload(photo, controller));
    } catch (error) {
      if (stopped || !isOnline()) return;
      const nothingToSend = error.code === 'photo_deleted' || (photo.deleted && isRefusal(error));
      if (!nothingToSend) {
        if (isRefusal(error) && error.code !== 'not_a_member') showRefused(photo, error);
        return amendPhoto(photo, failure(photo, error));
      }
    }
    await dropPhoto(photo);
  }

  function resumeAfter(pause) {
    if (stopped) return;
    current = null;
    useUploadStore.setState({ upload: null });
    timer = setTimeout(sendNext, pause);
  }

  function sendNext() {
    clearTimeout(timer);
    const queue = usePhotoQueues.getState()[scope] ?? [];
    const deleted = current && !queue.some(sameAs(current.photo));
    if (deleted) current.controller.abort();
    if (stopped || current || !isOnline()) return;

    const [photo] = queue.filter(({ refusal }) => !refusal).sort((a, b) => a.retryAt - b.retryAt);
    if (!photo) return;
    const wait = photo.retryAt - Date.now();
    if (wait > 0) return resumeAfter(wait);
    current = { photo, controller: new AbortController() };
    // If the outcome could not be saved, going straight on would send the same photo in a loop.
    send(current).then(
      () => resumeAfter(0),
      () => resumeAfter(FIRST_WAIT_MS),
    );
  }

  const renew = () => renewAttempts(userId).catch(sendNext);
  const subscriptions = [
    usePhotoQueues.subscribe(sendNext),
    // A lost connection is noticed only after a call has failed, so that failure is taken back.
    useConnectionStore.subscribe((now, before) => isOnline(now) !== isOnline(before) && renew()),
  ];
  renew();

  return () => {
    stopped = true;
    clearTimeout(timer);
    current?.controller.abort();
    useUploadStore.setState({ upload: null });
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

import { isOnline, useConnectionStore } from '../../stores/connection';
import { messageOf } from '../api/errors';
import { photos } from '../api/photos';
import { queryClient } from '../queries';
import { workspaceScope } from '../scope';
import { amendPhoto, dropPhoto, renewAttempts, usePhotoQueues } from './queue';

const MOST_ATTEMPTS = 8;
const FIRST_WAIT_MS = 5_000;

function showArrived({ workspaceId, authorId, skuId }, photo) {
  const queryKey = [workspaceScope(workspaceId, authorId), 'sku', skuId];
  const others = (sku) => (sku.photos ?? []).filter(({ id }) => id !== photo.id);
  queryClient.setQueryData(queryKey, (sku) => sku && { ...sku, photos: [photo, ...others(sku)] });
  queryClient.invalidateQueries({ queryKey });
}

function failure({ attempts }, error) {
  return {
    state: 'failed',
    problem: messageOf(error),
    refused: Boolean(error.refused) && error.status !== 401,
    attempts: attempts + 1,
    retryAt: Date.now() + FIRST_WAIT_MS * 2 ** attempts,
  };
}

/** Sends a user's queue, of all their workspaces, one photo at a time. Gives a way to stop. */
export function startSending(userId) {
  let stopped = false;
  let busy = false;
  let timer;

  async function send(photo) {
    try {
      showArrived(photo, await photos.upload(photo));
    } catch (error) {
      if (!stopped && isOnline()) await amendPhoto(photo, failure(photo, error));
      return;
    }
    await dropPhoto(photo);
  }

  function sendNext() {
    clearTimeout(timer);
    if (stopped || busy || !isOnline()) return;
    const [next] = (usePhotoQueues.getState()[userId] ?? [])
      .filter(({ refused, attempts }) => !refused && attempts < MOST_ATTEMPTS)
      .sort((a, b) => a.retryAt - b.retryAt);
    if (!next) return;
    const wait = next.retryAt - Date.now();
    if (wait > 0) {
      timer = setTimeout(sendNext, wait);
      return;
    }
    busy = true;
    const resumeAfter = (pause) => {
      busy = false;
      timer = setTimeout(sendNext, pause);
    };
    // If the outcome could not be saved, going straight on would send the same photo in a loop.
    send(next).then(
      () => resumeAfter(0),
      () => resumeAfter(FIRST_WAIT_MS),
    );
  }

  const renew = () => renewAttempts(userId).catch(sendNext);
  const subscriptions = [
    usePhotoQueues.subscribe(sendNext),
    // A lost connection is noticed only after a call has failed, so that attempt is given back.
    useConnectionStore.subscribe((now, before) => isOnline(now) !== isOnline(before) && renew()),
  ];
  renew();

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

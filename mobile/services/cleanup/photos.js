import { i18n } from '../../localization';
import { useSessionStore } from '../../stores/session';
import { removePhotoScraps } from '../device/photoScraps';
import { dropWhere, waitingPhotos } from '../photos/queue';

export default {
  async warning() {
    const { length: count } = await waitingPhotos(useSessionStore.getState().user.id);
    return count > 0 ? i18n.t('photos:unsent', { count }) : null;
  },

  // Signing out leaves the queue for its author: the photos in it exist nowhere else.
  async wipe({ userId, workspaceId }) {
    if (workspaceId) await dropWhere(userId, (photo) => photo.workspaceId === workspaceId);
    else await removePhotoScraps();
  },
};

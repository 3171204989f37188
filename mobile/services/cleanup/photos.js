import { i18n } from '../../localization';
import { useSessionStore } from '../../stores/session';
import { dropWhere, loadQueue } from '../photos/queue';

export default {
  async warning() {
    const { length: count } = await loadQueue(useSessionStore.getState().user.id);
    return count > 0 ? i18n.t('photos:unsent', { count }) : null;
  },

  async wipe({ userId, workspaceId, keepUnsent }) {
    if (keepUnsent) return;
    await dropWhere(userId, (photo) => !workspaceId || photo.workspaceId === workspaceId);
  },
};

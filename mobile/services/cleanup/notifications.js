import { openTarget } from '../../stores/pendingTarget';
import { push } from '../device/push';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { userKey } from '../scope';

export default {
  async wipe({ workspaceId }) {
    if (workspaceId) {
      // Both lists span the user's workspaces, and the server now leaves this one out of them.
      for (const list of [keys.notifications, keys.reminders]) {
        queryClient.invalidateQueries({ queryKey: userKey(...list), refetchType: 'all' });
      }
      return;
    }
    openTarget(null);
    await push.clear();
  },
};

import { openTarget } from '../../stores/pendingTarget';
import { push } from '../device/push';

export default {
  async wipe({ workspaceId }) {
    // Reminders belong to the user, so leaving one workspace leaves them scheduled.
    if (workspaceId) return;
    openTarget(null);
    await push.clear();
  },
};

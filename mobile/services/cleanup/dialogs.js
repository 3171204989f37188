import { useConfirmStore } from '../../stores/confirm';
import { toast } from '../../stores/toast';

// The server can end a session at any moment, and these would stay up over the sign-in screen.
export default {
  wipe({ workspaceId }) {
    if (workspaceId) return;
    useConfirmStore.getState().answer?.(false);
    toast.dismiss();
  },
};

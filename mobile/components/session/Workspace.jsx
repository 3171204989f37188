import { useFreshWorkspace } from '../../hooks/useFreshWorkspace';
import { useLastScreen } from '../../hooks/useLastScreen';
import { usePhotoSender } from '../../hooks/usePhotos';
import { usePush } from '../../hooks/usePush';
import { useReminderSchedule } from '../../hooks/useReminders';
import { useWidgetFeed } from '../../hooks/useWidgets';
import StackRoutes from '../navigation/StackRoutes';
import OfflineKeeper from '../offline/OfflineKeeper';
import ShareHost from '../share/ShareHost';

const KeepFresh = () => {
  useFreshWorkspace();
  usePhotoSender();
  usePush();
  useReminderSchedule();
  useWidgetFeed();
  return null;
};

const LastScreen = () => {
  useLastScreen();
  return null;
};

/** The app inside one workspace: its routes, and the work that runs whichever route is open. */
const Workspace = () => (
  <>
    <StackRoutes />
    <KeepFresh />
    <LastScreen />
    <OfflineKeeper />
    <ShareHost />
  </>
);

export default Workspace;

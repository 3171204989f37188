import { router } from 'expo-router';

import WorkspacePicker from '../components/session/WorkspacePicker';

const Workspaces = () => <WorkspacePicker back onChosen={() => router.dismissTo('/')} />;

export default Workspaces;

import { useFreshWorkspace } from '../../hooks/useFreshWorkspace';
import StackRoutes from '../navigation/StackRoutes';

const KeepFresh = () => {
  useFreshWorkspace();
  return null;
};

/** The app inside one workspace: its routes, and the work that runs whichever route is open. */
const Workspace = () => (
  <>
    <StackRoutes />
    <KeepFresh />
  </>
);

export default Workspace;

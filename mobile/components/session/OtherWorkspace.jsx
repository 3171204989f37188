import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import { Chip } from '../ui';

/** In a list that spans the user's workspaces, names any that is not the active one. */
const OtherWorkspace = ({ id, style }) => {
  const active = useWorkspace();
  const name = useWorkspaces().data?.find((workspace) => workspace.id === id)?.name;
  return name && id !== active?.id ? <Chip icon="domain" label={name} style={style} /> : null;
};

export default OtherWorkspace;

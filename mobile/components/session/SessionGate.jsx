import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useServerInvitation } from '../../hooks/useServerInvitation';
import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import { chooseWorkspace } from '../../services/session';
import { useSessionStore } from '../../stores/session';
import { Gradient } from '../common';
import SignIn from './SignIn';
import Workspace from './Workspace';
import WorkspacePicker from './WorkspacePicker';

const Blank = () => <Gradient style={{ flex: 1 }} />;

const WorkspaceGate = () => {
  const { data, error } = useWorkspaces();
  const workspace = useWorkspace();
  const wasChosen = useSessionStore((state) => Boolean(state.workspaceId));
  const onlyChoice = !workspace && data?.length === 1 ? data[0].id : null;

  useEffect(() => {
    if (onlyChoice) chooseWorkspace(onlyChoice);
  }, [onlyChoice]);

  if (workspace) return <Workspace key={workspace.id} />;
  if (onlyChoice || (wasChosen && !data && !error)) return <Blank />;
  return <WorkspacePicker />;
};

/** Routes exist only past this gate, so a new one is closed by default, and a link waits for it. */
const SessionGate = () => {
  const status = useSessionStore((state) => state.status);
  useServerInvitation();

  useEffect(() => {
    if (status !== 'starting') hideSplash();
  }, [status]);

  if (status === 'starting') return <Blank />;
  return status === 'signedIn' ? <WorkspaceGate /> : <SignIn />;
};

export default SessionGate;

import { keys } from '../services/keys';
import { loadWorkspaces } from '../services/session';
import { useSessionStore } from '../stores/session';
import { useUserQuery } from './useServerData';

export const useWorkspaces = () => useUserQuery(keys.workspaces, loadWorkspaces);

/** The active workspace, with the user's `role` in it. Routes render only once there is one. */
export function useWorkspace() {
  const workspaceId = useSessionStore((state) => state.workspaceId);
  const { data } = useWorkspaces();
  return data?.find(({ id }) => id === workspaceId);
}

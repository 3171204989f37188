import { deadlines } from '../services/api/deadlines';
import { keys } from '../services/keys';
import { useWorkspaceQuery } from './useServerData';

export const useDeadlines = () => useWorkspaceQuery(keys.deadlines, deadlines.list);

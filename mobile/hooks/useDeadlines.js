import { deadlines } from '../services/api/deadlines';
import { useWorkspaceQuery } from './useServerData';

export const useDeadlines = () => useWorkspaceQuery(['deadlines'], deadlines.list);

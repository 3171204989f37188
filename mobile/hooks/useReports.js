import { reports } from '../services/api/reports';
import { useWorkspaceQuery } from './useServerData';

export const useReports = () => useWorkspaceQuery(['reports'], reports.list, { staleTime: 0 });

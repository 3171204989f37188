import { useEffect } from 'react';

import { reports } from '../services/api/reports';
import { keys } from '../services/keys';
import { obtainFile } from '../services/offline/content';
import { useCache } from './useFiles';
import { useOnline } from './useOnline';
import { useWorkspaceQuery } from './useServerData';

export { reportWarnings, shareReport } from '../services/share/reports';

async function keepFiles(cache, files) {
  for (const file of files) await obtainFile(cache, file);
}

/** The reports, checked anew at each visit. Their files are fetched too, to be read offline. */
export function useReports() {
  const query = useWorkspaceQuery(keys.reports, () => reports.list(), { staleTime: 0 });
  const cache = useCache();
  const current = useOnline() && query.isSuccess && !query.isFetching && query.data;
  useEffect(() => {
    // A file that fails here is fetched when it is opened, and says why if it fails again.
    if (current) keepFiles(cache, current).catch(() => {});
  }, [cache, current]);
  return query;
}

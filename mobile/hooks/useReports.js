import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { reports } from '../services/api/reports';
import { keys } from '../services/keys';
import { earlierEdition, keepEdition } from '../services/offline/editions';
import { useCache } from './useFiles';
import { useOnline } from './useOnline';
import { useWorkspaceQuery } from './useServerData';

export { reportWarnings, shareReport } from '../services/share/reports';

async function keepFiles(cache, files) {
  for (const file of files) await keepEdition(cache, file);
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

/** The earlier copy, while this edition's file is not on the device. Undefined until that is known. */
export function useEarlierEdition(report) {
  const cache = useCache();
  const arrivals = useStore(cache.store, (state) => state.arrivals);
  const [earlier, setEarlier] = useState();
  useEffect(() => {
    let current = true;
    earlierEdition(cache, report).then(
      (found) => current && setEarlier(found),
      () => current && setEarlier(null),
    );
    return () => void (current = false);
  }, [cache, report, arrivals]);
  return earlier;
}

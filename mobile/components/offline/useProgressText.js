import { useTranslation } from 'react-i18next';

import { useCacheState } from '../../hooks/useOffline';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';

const NAMED_FAULTS = 5;

/** Why what is to be kept isn't all on the device yet. */
export function useProgressText() {
  const { t } = useTranslation('offline');
  const online = useOnline();
  const progress = useCacheState((state) => state.progress);
  const failure = useCacheState((state) => state.failure);
  const faults = useCacheState((state) => state.faults);
  if (!online) return t('progress.paused');
  if (failure) return messageOf(failure);
  const stuck = progress && !progress.running && progress.done < progress.total;
  if (!stuck) return t('progress.running');
  const causes = faults
    .slice(0, NAMED_FAULTS)
    .map(({ code, error }) => `${code}: ${messageOf(error)}`);
  return [t('progress.incomplete'), ...causes].join('\n');
}

import { useTranslation } from 'react-i18next';

import { useCacheState } from '../../hooks/useOffline';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';

/** Why what is to be kept isn't all on the device yet. */
export function useProgressText() {
  const { t } = useTranslation('offline');
  const online = useOnline();
  const progress = useCacheState((state) => state.progress);
  const failure = useCacheState((state) => state.failure);
  if (!online) return t('progress.paused');
  if (failure) return messageOf(failure);
  const stuck = progress && !progress.running && progress.done < progress.total;
  return t(stuck ? 'progress.incomplete' : 'progress.running');
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '../stores/toast';
import { refreshWidgets, startLiveActivity } from '../widgets';
import { useDeadlines } from './useDeadlines';

/** Feeds the widgets from the cached deadlines, and again at each reload, failed or not. */
export function useWidgetFeed() {
  const { data, dataUpdatedAt, errorUpdatedAt } = useDeadlines();
  useEffect(() => {
    // A user who has turned live activities off needs no message about it at each launch.
    if (data) refreshWidgets(data).catch(() => {});
  }, [data, dataUpdatedAt, errorUpdatedAt]);
}

/** A function that starts the live activity, or null where there can be none. */
export function useLiveActivity() {
  const { t } = useTranslation('settings');
  const { data } = useDeadlines();
  if (!startLiveActivity || !data) return null;
  return () =>
    startLiveActivity(data).then(
      () => toast.success(t('liveActivity.started')),
      () => toast.error(t('liveActivity.refused')),
    );
}

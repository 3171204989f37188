import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { Button, Skeleton } from '../ui';
import Notice from './Notice';

const isEmptyList = (data) => Array.isArray(data) && data.length === 0;

/**
 * Picks what to show for a query: `children(data)` whenever there is data, even if it is old;
 * otherwise the `empty` element, a skeleton, or an offline or error notice. A record that the
 * server says is gone is not shown from the cache.
 */
const QueryView = ({ query, empty, isEmpty = isEmptyList, rows, children }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, refetch } = query;

  if (error?.status === 404) {
    return <Notice icon="file-question-outline" tone="neutral" title={messageOf(error)} />;
  }
  if (data !== undefined) {
    return empty && isEmpty(data) ? empty : (children?.(data) ?? null);
  }
  if (!error) return <Skeleton rows={rows} />;

  const notice = online
    ? {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t('failed.title'),
        message: messageOf(error),
      }
    : {
        icon: 'cloud-off-outline',
        tone: 'neutral',
        title: t('offline.title'),
        message: t('offline.message'),
      };
  return (
    <Notice {...notice}>
      <Button variant="secondary" title={t('retry')} onPress={() => refetch()} />
    </Notice>
  );
};

export default QueryView;

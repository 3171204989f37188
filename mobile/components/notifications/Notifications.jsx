import { useTranslation } from 'react-i18next';

import { targetOf, useMarkAllRead, useInbox, useUnreadCount } from '../../hooks/useInbox';
import { useOnline } from '../../hooks/useOnline';
import { messageOf } from '../../hooks/useServerData';
import { openTarget } from '../../stores/pendingTarget';
import { toast } from '../../stores/toast';
import { Hero, LastSynced, Notice, PagedList, Screen } from '../common';
import { Button } from '../ui';
import NotificationRow from './NotificationRow';

const Notifications = () => {
  const { t } = useTranslation('notifications');
  const query = useInbox({ refetchOnMount: 'always' });
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const online = useOnline();

  const handleMarkAll = () =>
    markAllRead.mutate(query.data[0].id, { onError: (error) => toast.error(messageOf(error)) });

  const hero = <Hero back title={t('title')} subtitle={count > 0 && t('unreadCount', { count })} />;
  return (
    <Screen header={hero} scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <LastSynced query={query} />
            {count > 0 && (
              <Button
                variant="secondary"
                size="small"
                icon="check-all"
                title={t('markAllRead')}
                busy={markAllRead.isPending}
                disabled={!online}
                onPress={handleMarkAll}
              />
            )}
          </>
        }
        empty={<Notice icon="bell-outline" title={t('empty.title')} message={t('empty.message')} />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openTarget(targetOf(item))} />
        )}
      />
    </Screen>
  );
};

export default Notifications;

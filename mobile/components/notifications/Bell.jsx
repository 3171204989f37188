import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useReloadOnReturn } from '../../hooks/useFreshWorkspace';
import { reloadNotifications, useUnreadCount } from '../../hooks/useInbox';
import { IconButton } from '../ui';

const Bell = () => {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();
  useReloadOnReturn(reloadNotifications);
  return (
    <IconButton
      variant="hero"
      icon="bell-outline"
      count={count}
      label={count > 0 ? t('bell', { count }) : t('title')}
      onPress={() => router.push('/notifications')}
    />
  );
};

export default Bell;

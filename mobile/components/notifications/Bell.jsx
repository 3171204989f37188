import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../../hooks/useNotifications';
import { IconButton } from '../ui';

const Bell = () => {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();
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

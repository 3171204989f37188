import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { askPermission, usePermission } from '../../hooks/usePush';
import { Button, Callout } from '../ui';

/** Shows while notifications are not allowed. `message` says what the user misses. */
const PermissionBanner = ({ message }) => {
  const { t } = useTranslation('notifications');
  const permission = usePermission();
  if (permission === null || permission === 'granted') return null;

  const canAsk = permission === 'undecided';
  // A page cannot open the browser's settings.
  const noWayThere = !canAsk && Platform.OS === 'web';
  return (
    <Callout
      tone="warning"
      icon="bell-off-outline"
      title={t('permission.title')}
      message={noWayThere ? `${message}\n${t('permission.browserHint')}` : message}
    >
      {!noWayThere && (
        <Button
          variant="secondary"
          size="small"
          title={t(canAsk ? 'permission.allow' : 'permission.openSettings')}
          onPress={() => (canAsk ? askPermission() : Linking.openSettings())}
        />
      )}
    </Callout>
  );
};

export default PermissionBanner;

import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { Chip, Text } from '../ui';

/** The age of a query's data. It turns amber when the data may be out of date. */
const LastSynced = ({ query: { dataUpdatedAt, error } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const now = useNow();
  if (!dataUpdatedAt) return null;

  const when = format.ago(dataUpdatedAt, now);
  if (online && !error) {
    return (
      <Text variant="caption" color="secondary" center>
        {t('lastSynced', { when })}
      </Text>
    );
  }
  return (
    <Chip
      tone="warning"
      icon={online ? 'sync-alert' : 'cloud-off-outline'}
      label={t(online ? 'lastSyncedFailed' : 'lastSyncedOffline', { when })}
      style={{ alignSelf: 'center' }}
    />
  );
};

export default LastSynced;

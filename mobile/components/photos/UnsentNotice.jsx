import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnsentPhotos } from '../../hooks/usePhotos';
import { Menu, MenuRow } from '../ui';

/** Leads to the photos that exist only on this device, while there are any. */
const UnsentNotice = () => {
  const { t } = useTranslation('photos');
  const unsent = useUnsentPhotos();
  if (unsent.length === 0) return null;
  const refused = unsent.some(({ refusal }) => refusal);
  return (
    <Menu>
      <MenuRow
        icon={refused ? 'alert-circle-outline' : 'cloud-upload-outline'}
        tone={refused ? 'danger' : 'warning'}
        titleVariant="strong"
        title={t('queue.count', { count: unsent.length })}
        subtitle={refused && t('queue.refused')}
        onPress={() => router.push('/unsent-photos')}
      />
    </Menu>
  );
};

export default UnsentNotice;

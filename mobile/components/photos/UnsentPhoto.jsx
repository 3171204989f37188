import { useTranslation } from 'react-i18next';

import { dropPhoto, retryPhoto, useUnsentUri } from '../../hooks/usePhotos';
import { Button } from '../ui';
import PhotoCard from './PhotoCard';
import Picture from './Picture';

const UnsentPhoto = ({ photo }) => {
  const { t } = useTranslation('photos');
  const uri = useUnsentUri(photo);
  return (
    <PhotoCard
      photo={photo}
      picture={<Picture uri={uri} label={photo.caption || t('photo')} />}
      note={photo.problem ?? t('waiting')}
      onDelete={() => dropPhoto(photo)}
    >
      {photo.state === 'failed' ? (
        <Button
          title={t('retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => retryPhoto(photo)}
        />
      ) : null}
    </PhotoCard>
  );
};

export default UnsentPhoto;

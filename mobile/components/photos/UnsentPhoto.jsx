import { useTranslation } from 'react-i18next';

import { deleteUnsentPhoto, retryPhoto, useSentShare, useUnsentUri } from '../../hooks/usePhotos';
import { messageOf } from '../../hooks/useServerData';
import { toast } from '../../stores/toast';
import { Button, Meter } from '../ui';
import PhotoCard from './PhotoCard';
import Picture from './Picture';

const UnsentPhoto = ({ photo, heading }) => {
  const { t } = useTranslation('photos');
  const uri = useUnsentUri(photo);
  const sent = useSentShare(photo);
  const sending = sent !== undefined;
  const failed = !sending && photo.state === 'failed';
  const note = sending ? 'sending' : failed ? 'willRetry' : 'waiting';
  return (
    <PhotoCard
      photo={sending ? { ...photo, state: 'pending' } : photo}
      heading={heading}
      picture={<Picture uri={uri} label={photo.caption || t('photo')} />}
      note={photo.refusal ?? t(note)}
      onDelete={() => deleteUnsentPhoto(photo).catch((error) => toast.error(messageOf(error)))}
    >
      {sending && <Meter label={t('sending')} value={sent} />}
      {failed && (
        <Button
          title={t('retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => retryPhoto(photo)}
        />
      )}
    </PhotoCard>
  );
};

export default UnsentPhoto;

import { may } from '@packaging-tracker/rules/roles';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/useAccount';
import { openFile, useLocalFile } from '../../hooks/useFiles';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../hooks/useOnline';
import { useDeletePhoto } from '../../hooks/usePhotos';
import { messageOf } from '../../hooks/useServerData';
import { useWorkspace } from '../../hooks/useWorkspace';
import { toast } from '../../stores/toast';
import { Tappable } from '../ui';
import PhotoCard from './PhotoCard';
import Picture from './Picture';

const UploadedPhoto = ({ photo }) => {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const user = useUser();
  const role = useWorkspace()?.role;
  const online = useOnline();
  const { uri } = useLocalFile(photo);
  const deletion = useDeletePhoto(photo);
  const title = photo.caption ?? t('photo');
  const mayDelete = photo.authorId === user?.id || may(role, 'deleteAnyPhoto');
  const handleDelete = () => deletion.mutateAsync().catch((error) => toast.error(messageOf(error)));

  return (
    <PhotoCard
      photo={photo}
      picture={
        <Tappable label={t('open', { title })} onPress={() => openFile({ ...photo, title })}>
          <Picture uri={uri} label={title} />
        </Tappable>
      }
      note={`${photo.author}\n${format.moment(photo.takenAt ?? photo.createdAt)}`}
      onDelete={mayDelete && online && !deletion.isPending ? handleDelete : null}
    />
  );
};

export default UploadedPhoto;

import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { may } from '@packaging-tracker/rules/roles';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePhotos } from '../../hooks/usePhotos';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Notice } from '../common';
import { Button, Callout, Column } from '../ui';
import UnsentPhoto from './UnsentPhoto';
import UploadedPhoto from './UploadedPhoto';

const PhotosTab = ({ sku }) => {
  const { t } = useTranslation('photos');
  const role = useWorkspace()?.role;
  const { unsent, uploaded } = usePhotos(sku);
  const count = unsent.length + uploaded.length;
  const mayAdd = may(role, 'uploadPhoto');
  const full = count >= PHOTO_LIMITS.perSku;
  const handleAdd = () =>
    router.push({ pathname: '/add-photo', params: { sku: sku.id, code: sku.code } });

  return (
    <Column>
      {mayAdd && full ? <Callout tone="info" message={t('full', PHOTO_LIMITS)} /> : null}
      {mayAdd && !full ? (
        <Button title={t('add')} icon="camera-plus-outline" onPress={handleAdd} />
      ) : null}
      {count === 0 ? (
        <Notice
          icon="image-outline"
          title={t('empty')}
          message={t(mayAdd ? 'emptyHint' : 'viewerHint')}
        />
      ) : null}
      {unsent.map((photo) => (
        <UnsentPhoto key={photo.id} photo={photo} />
      ))}
      {uploaded.map((photo) => (
        <UploadedPhoto key={photo.id} photo={photo} role={role} />
      ))}
    </Column>
  );
};

export default PhotosTab;

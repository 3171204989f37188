import { PHOTO_LIMITS } from '@packaging-tracker/rules/photos';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openPhotoForm, usePhotos } from '../../hooks/usePhotos';
import { Notice } from '../common';
import { Button, Callout, Column, Text } from '../ui';
import UnsentPhoto from './UnsentPhoto';
import UploadedPhoto from './UploadedPhoto';

// Each photo shown is downloaded whole, and fifty at once would take all of a weak signal.
const AT_A_TIME = 6;

const PhotosTab = ({ sku, query }) => {
  const { t } = useTranslation('photos');
  const { unsent, uploaded, mayAdd, full } = usePhotos(sku);
  const [shown, setShown] = useState(AT_A_TIME);

  return (
    <Column>
      {mayAdd && full ? <Callout tone="info" message={t('full', PHOTO_LIMITS)} /> : null}
      {mayAdd && !full ? (
        <Button
          variant="secondary"
          title={t('add')}
          icon="camera-plus-outline"
          onPress={() => openPhotoForm(sku)}
        />
      ) : null}
      {unsent.map((photo) => (
        <UnsentPhoto key={photo.id} photo={photo} />
      ))}
      {uploaded.slice(0, shown).map((photo) => (
        <UploadedPhoto key={photo.id} photo={photo} />
      ))}
      {!query.data && (
        <Text color="secondary" center>
          {t('notLoaded')}
        </Text>
      )}
      {query.data && unsent.length + uploaded.length === 0 && (
        <Notice
          icon="image-outline"
          title={t('empty')}
          message={t(mayAdd ? 'emptyHint' : 'viewerHint')}
        />
      )}
      {uploaded.length > shown && (
        <Button variant="quiet" title={t('earlier')} onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </Column>
  );
};

export default PhotosTab;

import { useTranslation } from 'react-i18next';

import { openPhotoForm, usePhotos } from '../../hooks/usePhotos';
import { scanNext } from '../../hooks/useScanner';
import { Button, Row } from '../ui';

const GROW = { flexGrow: 1 };

/** The footer after a scan: add a photo, or scan the next pack. */
const ScanActions = ({ sku, scanned, onAddPhoto }) => {
  const { t } = useTranslation('scanner');
  const { mayAdd, full } = usePhotos(sku);
  const handleAdd = () => {
    onAddPhoto();
    openPhotoForm(sku);
  };
  return (
    <Row wrap>
      {sku && mayAdd && !full && (
        <Button
          variant="secondary"
          icon="camera-plus-outline"
          title={t('photos:photo')}
          label={t('photos:add')}
          onPress={handleAdd}
        />
      )}
      <Button
        icon="barcode-scan"
        title={t('next')}
        style={GROW}
        onPress={() => scanNext(scanned)}
      />
    </Row>
  );
};

export default ScanActions;

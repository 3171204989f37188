import { useTranslation } from 'react-i18next';

import { confirm } from '../../stores/confirm';
import { Card, Chip, Column, IconButton, Row, Text } from '../ui';

const STATES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  uploaded: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

const PhotoCard = ({ photo, heading, picture, note, onDelete, children }) => {
  const { t } = useTranslation('photos');
  const handleDelete = async () => {
    const agreed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      destructive: true,
    });
    if (agreed) onDelete();
  };
  return (
    <Card>
      <Row gap="md">
        {picture}
        <Column gap="xs" grow>
          {heading ? <Text variant="label">{heading}</Text> : null}
          <Chip label={t(photo.state)} {...STATES[photo.state]} />
          {photo.caption ? <Text variant="strong">{photo.caption}</Text> : null}
          <Text color="secondary">{note}</Text>
        </Column>
        {onDelete ? (
          <IconButton icon="delete-outline" label={t('delete')} onPress={handleDelete} />
        ) : null}
      </Row>
      {children}
    </Card>
  );
};

export default PhotoCard;

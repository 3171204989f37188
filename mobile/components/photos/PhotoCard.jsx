import { useTranslation } from 'react-i18next';

import { useLargeText } from '../../hooks/useLayout';
import { confirm } from '../../stores/confirm';
import { makeStyles } from '../../styles';
import OtherWorkspace from '../session/OtherWorkspace';
import { Card, Chip, Column, IconButton, Row, Text } from '../ui';

const STATES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  uploaded: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

const useStyles = makeStyles(({ space }) => ({
  top: { alignItems: 'flex-start' },
  beside: { flex: 1 },
  below: { width: '100%' },
  corner: { margin: -space.sm },
}));

const PhotoCard = ({ photo, heading, picture, note, onDelete, children }) => {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const largeText = useLargeText();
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
      <Row gap="md" wrap style={styles.top}>
        {picture}
        <Column gap="xs" style={largeText ? styles.below : styles.beside}>
          {heading ? <Text variant="label">{heading}</Text> : null}
          <OtherWorkspace id={photo.workspaceId} />
          <Row spread>
            <Chip label={t(photo.state)} {...STATES[photo.state]} />
            {onDelete ? (
              <IconButton
                icon="delete-outline"
                label={t('delete')}
                style={styles.corner}
                onPress={handleDelete}
              />
            ) : null}
          </Row>
          {photo.caption ? <Text variant="strong">{photo.caption}</Text> : null}
          <Text color="secondary">{note}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
};

export default PhotoCard;

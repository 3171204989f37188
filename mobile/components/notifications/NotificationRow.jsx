import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import OtherWorkspace from '../session/OtherWorkspace';
import { Card, Chip, Column, IconTile, Row, Text } from '../ui';

const LOOKS = {
  deadline: { icon: 'calendar-clock-outline', tone: 'violet' },
  request: { icon: 'email-fast-outline', tone: 'warning' },
};
const DOCUMENT_LOOK = { icon: 'file-certificate-outline', tone: 'success' };

const useStyles = makeStyles(({ colors }) => ({
  unread: { borderLeftWidth: 4, borderLeftColor: colors.graphic },
  top: { alignItems: 'flex-start' },
}));

const NotificationRow = ({ notification, onPress }) => {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const format = useFormat();
  const { title, body, targetType, readAt, createdAt } = notification;
  return (
    <Card style={!readAt && styles.unread} onPress={onPress}>
      <Row gap="md" style={styles.top}>
        <IconTile {...(LOOKS[targetType] ?? DOCUMENT_LOOK)} size={40} round />
        <Column gap="xs" grow>
          <Text variant="label" color={readAt ? 'secondary' : 'text'}>
            {title}
          </Text>
          <Text color="secondary">{body}</Text>
          <Row wrap>
            <Text variant="caption" color="secondary">
              {format.moment(createdAt)}
            </Text>
            {!readAt && <Chip tone="success" label={t('unread')} />}
            <OtherWorkspace id={notification.workspaceId} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
};

export default NotificationRow;

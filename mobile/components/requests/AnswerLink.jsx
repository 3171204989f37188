import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { shareLink } from '../../services/device/linkSharing';
import { toast } from '../../stores/toast';
import { Button, Card, Row, Text } from '../ui';

const grow = { flexGrow: 1 };

const AnswerLink = ({ url }) => {
  const { t } = useTranslation('requests');
  const handleShare = () =>
    shareLink(url).then(
      (outcome) => outcome === 'copied' && toast.success(t('link.copied')),
      () => toast.error(t('link.failed')),
    );
  return (
    <Card icon="link-variant" title={t('link.title')} subtitle={t('link.hint')}>
      <Text variant="caption" color="secondary" selectable>
        {url}
      </Text>
      <Row wrap>
        <Button
          variant="secondary"
          size="small"
          icon="share-variant"
          title={t('link.share')}
          style={grow}
          onPress={handleShare}
        />
        <Button
          variant="secondary"
          size="small"
          icon="open-in-new"
          title={t('link.open')}
          style={grow}
          onPress={() => Linking.openURL(url)}
        />
      </Row>
    </Card>
  );
};

export default AnswerLink;

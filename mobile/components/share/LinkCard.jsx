import { useTranslation } from 'react-i18next';

import { describeKinds } from '../../hooks/useEvidencePack';
import { useFormat } from '../../hooks/useFormat';
import { shareCustomerLink } from '../../hooks/useSharing';
import { Button, Card, Chip, DetailRow, Row, Text } from '../ui';

const STATES = {
  active: { tone: 'success', icon: 'check' },
  expired: { tone: 'warning', icon: 'calendar-remove-outline' },
  revoked: { tone: 'neutral', icon: 'cancel' },
};

const LinkCard = ({ link }) => {
  const { t } = useTranslation('links');
  const format = useFormat();
  const { name, state, kinds, skuCodes, contactEmail, mailStoppedAt, lastDownloadAt } = link;
  const date = format.day(link.revokedAt ?? link.expiresOn);
  return (
    <Card testID="link" icon="link-variant" title={name} subtitle={describeKinds(kinds)}>
      <Row gap="xs" wrap>
        <Chip {...STATES[state]} label={t(`states.${state}`, { date })} />
        <Chip label={t('portfolio:count', { count: link.skuCount })} />
      </Row>
      <Text color="secondary" numberOfLines={2}>
        {skuCodes.join(', ')}
      </Text>
      <DetailRow
        label={t('lastDownload')}
        value={lastDownloadAt ? format.moment(lastDownloadAt) : t('never')}
      />
      {contactEmail ? (
        <DetailRow label={t(mailStoppedAt ? 'contactStopped' : 'contact')} value={contactEmail} />
      ) : null}
      {state === 'active' && (
        <Button
          variant="secondary"
          size="small"
          icon="share-variant"
          title={t('share')}
          label={`${t('share')}: ${name}`}
          onPress={() => shareCustomerLink(link)}
        />
      )}
    </Card>
  );
};

export default LinkCard;

import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { useBuy, useOffer } from '../../hooks/usePurchases';
import { messageOf } from '../../hooks/useServerData';
import { QueryView } from '../common';
import { Button, Callout, Card, Icon, Row, Text } from '../ui';
import RestoreButton from './RestoreButton';
import TestStore from './TestStore';

const Included = ({ icon, children }) => (
  <Row gap="md">
    <Icon name={icon} size={22} color="graphic" />
    <Text style={{ flex: 1 }}>{children}</Text>
  </Row>
);

const Checkout = ({ offer, productId }) => {
  const { t } = useTranslation('academy');
  const buy = useBuy(offer, productId);
  const price = offer.prices[productId];
  if (!price) return <Callout title={t('buy.unavailable')} message={t('buy.unavailableWhy')} />;
  if (buy.paid && !buy.busy) {
    const message = buy.error?.refused ? messageOf(buy.error) : t('buy.paidButLocked');
    return (
      <>
        <Callout tone="warning" message={message} />
        <RestoreButton variant="primary" title={t('buy.finish')} />
      </>
    );
  }
  return (
    <>
      <Text variant="display" center>
        {price}
      </Text>
      {buy.error && <Callout tone="danger" message={messageOf(buy.error)} />}
      <Button title={t('buy.action')} busy={buy.busy} onPress={buy.start} />
      <RestoreButton disabled={buy.busy} />
    </>
  );
};

const BuyCard = ({ course }) => {
  const { t } = useTranslation('academy');
  const online = useOnline();
  const query = useOffer();
  return (
    <>
      <Card variant="feature" icon="lock-outline" title={t('buy.title')}>
        <Included icon="book-open-variant">
          {t('buy.lessons', { count: course.lessonCount })}
        </Included>
        <Included icon="help-circle-outline">
          {t('buy.quiz', { count: course.questionCount })}
        </Included>
        <Included icon="certificate-outline">{t('buy.certificate')}</Included>
        {online ? (
          <QueryView query={query} rows={1}>
            {(offer) => <Checkout offer={offer} productId={course.productId} />}
          </QueryView>
        ) : (
          <Callout tone="warning" icon="cloud-off-outline" message={t('buy.offline')} />
        )}
      </Card>
      {query.data?.sandbox && <TestStore />}
    </>
  );
};

export default BuyCard;

import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { openScannedSku } from '../../hooks/useScanner';
import { Notice } from '../common';
import SkuRow from '../portfolio/SkuRow';
import { Button, Callout, Card, Column, DetailRow, Text } from '../ui';

const Choice = ({ skus, certain, typed, onRetry }) => {
  const { t } = useTranslation('scanner');
  const today = useToday();
  const open = (sku) => openScannedSku(sku, typed);
  return (
    <Column>
      <Text variant="heading">
        {certain ? t('several.title', { count: skus.length }) : t('uncertain.title')}
      </Text>
      <Text color="secondary">{t(certain ? 'several.message' : 'uncertain.message')}</Text>
      {skus.map((sku) => (
        <SkuRow key={sku.id} sku={sku} today={today} onPress={open} onLongPress={open} />
      ))}
      <Button variant="quiet" title={t('common:retry')} onPress={onRetry} />
    </Column>
  );
};

function keysOfMiss({ mistyped }, checked) {
  if (mistyped) return ['mistyped.title', 'mistyped.message'];
  return checked ? ['missed.title', `missed.${checked}`] : ['unchecked.title', 'unchecked.message'];
}

/** What was read stays text: an address on a label is never opened. */
const ScanResult = ({ result: { skus, certain, read, checked }, syncedAt, typed, onRetry }) => {
  const { t } = useTranslation('scanner');
  const format = useFormat();
  if (skus) return <Choice skus={skus} certain={certain} typed={typed} onRetry={onRetry} />;

  const [title, message] = keysOfMiss(read, checked).map((key) =>
    t(key, { when: format.moment(syncedAt) }),
  );
  const details = (
    <>
      <Card>
        <Column gap="xs">
          <Text color="secondary">{t(typed ? 'missed.typed' : 'missed.read')}</Text>
          <Text variant="label" selectable numberOfLines={6}>
            {read.text}
          </Text>
        </Column>
        {read.gtin && <DetailRow label={t('missed.gtin')} value={read.gtin} />}
      </Card>
      <Button
        variant={typed ? 'secondary' : 'primary'}
        title={t('common:retry')}
        onPress={onRetry}
      />
    </>
  );
  return (
    <Column role="alert">
      {typed ? (
        <>
          <Callout tone="warning" title={title} message={message} />
          {details}
        </>
      ) : (
        <Notice icon="barcode-off" tone="warning" title={title} message={message}>
          {details}
        </Notice>
      )}
    </Column>
  );
};

export default ScanResult;

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAbsenceText } from '../documents/useAbsenceText';
import { breachesOf } from '../evidence/Breaches';
import { useEvidenceWording } from '../evidence/useEvidenceWording';
import DocChip from '../portfolio/DocChip';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';

const Shortfall = ({ title, message, failed }) => (
  <Row style={{ alignItems: 'flex-start' }}>
    <Icon
      name={failed ? 'alert-octagon' : 'alert-outline'}
      size={20}
      color={failed ? 'danger' : 'warning'}
    />
    <Column gap={null} grow>
      <Text variant="strong" color={failed ? 'danger' : 'text'}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </Column>
  </Row>
);

const PackEntry = (sku) => {
  const { id, name, code, docState, beyondLimit, hasGaps, documents, missing, expired } = sku;
  const { t } = useTranslation('pack');
  const absenceText = useAbsenceText();
  const wording = useEvidenceWording();
  const declarations = documents.filter(({ kind }) => kind === 'doc');
  return (
    <Card onPress={() => router.push(`/sku/${id}`)}>
      <Row>
        <Column gap={null} grow>
          <Text variant="label">{name}</Text>
          <Text color="secondary">{`${code} · ${t('documents', { count: documents.length })}`}</Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
      <Row gap="xs" wrap>
        <DocChip state={docState} />
        {declarations.map(({ id: key, version, language }) => (
          <Chip
            key={key}
            label={[t('documents:version', { version }), language?.toUpperCase()]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
        {docState === 'issued' &&
          missing.length + expired.length === 0 &&
          !beyondLimit &&
          !hasGaps && <Chip tone="success" icon="check" label={t('complete')} />}
      </Row>
      {breachesOf(sku).map((breach) => (
        <Shortfall
          key={breach.resultId + breach.measure}
          failed
          title={t('evidence:breachIn', breach)}
          message={wording.breach(breach)}
        />
      ))}
      {[...new Set(expired.map(({ title }) => title))].map((title) => (
        <Shortfall key={title} title={title} message={t('expired')} />
      ))}
      {missing.map((absence) => (
        <Shortfall
          key={absence.kind}
          title={t(`documents:kinds.${absence.kind}`)}
          message={absenceText(absence, sku)}
        />
      ))}
    </Card>
  );
};

export default PackEntry;

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAbsenceText } from '../documents/useAbsenceText';
import DocChip from '../portfolio/DocChip';
import { Card, Chip, Column, Icon, Row, Text } from '../ui';

const Shortfall = ({ title, message }) => (
  <Row style={{ alignItems: 'flex-start' }}>
    <Icon name="alert-outline" size={20} color="warning" />
    <Column gap={null} grow>
      <Text variant="strong">{title}</Text>
      <Text color="secondary">{message}</Text>
    </Column>
  </Row>
);

const PackEntry = ({ id, name, code, docState, documents, missing, expired }) => {
  const { t } = useTranslation('pack');
  const absenceText = useAbsenceText();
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
        {docState === 'issued' && missing.length === 0 && (
          <Chip tone="success" icon="check" label={t('complete')} />
        )}
      </Row>
      {expired && <Shortfall title={t('documents:kinds.doc')} message={t('expired')} />}
      {missing.map((absence) => (
        <Shortfall
          key={absence.kind}
          title={t(`documents:kinds.${absence.kind}`)}
          message={absenceText(absence)}
        />
      ))}
    </Card>
  );
};

export default PackEntry;

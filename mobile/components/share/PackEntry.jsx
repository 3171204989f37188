import { useTranslation } from 'react-i18next';

import { useAbsenceText } from '../documents/useAbsenceText';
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

const PackEntry = ({ name, code, documents, missing, expired }) => {
  const { t } = useTranslation('pack');
  const absenceText = useAbsenceText();
  return (
    <Card>
      <Column gap={null}>
        <Text variant="label">{name}</Text>
        <Text color="secondary">{`${code} · ${t('documents', { count: documents.length })}`}</Text>
      </Column>
      {expired && <Shortfall title={t('documents:kinds.doc')} message={t('expired')} />}
      {missing.map((absence) => (
        <Shortfall
          key={absence.kind}
          title={t(`documents:kinds.${absence.kind}`)}
          message={absenceText(absence)}
        />
      ))}
      {!expired && missing.length === 0 && (
        <Chip tone="success" icon="check" label={t('complete')} />
      )}
    </Card>
  );
};

export default PackEntry;

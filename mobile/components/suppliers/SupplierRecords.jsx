import { hasEnded } from '@packaging-tracker/rules/evidence/coverage';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openDocument } from '../../hooks/useDocuments';
import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { routeFor } from '../../utils/targets';
import { StandingChip } from '../documents/Standing';
import LapseChip from '../evidence/LapseChip';
import { useEvidenceWording } from '../evidence/useEvidenceWording';
import { partLabel } from '../requests/RequestCard';
import { Card, Column, Icon, Row, Text } from '../ui';

const RecordCard = ({ title, onPress, children }) => (
  <Card onPress={onPress}>
    <Row>
      <Column gap="xs" grow>
        <Text variant="label">{title}</Text>
        {children}
      </Column>
      <Icon name="chevron-right" />
    </Row>
  </Card>
);

export const PartCard = ({ part, today }) => {
  const { t } = useTranslation('suppliers');
  const fieldNames = useFieldNames();
  const wording = useEvidenceWording();
  const { componentId: targetId, skuId, owedFields, lastDay } = part;
  const open = () => router.push(routeFor({ targetType: 'component', targetId, skuId }));
  return (
    <RecordCard title={partLabel(part)} onPress={open}>
      {owedFields.length > 0 && (
        <Text color="warning">{t('owes', { fields: fieldNames.list(owedFields) })}</Text>
      )}
      {owedFields.length === 0 && !(lastDay && lastDay < today) && (
        <Text color="secondary">{t('nothingOwed')}</Text>
      )}
      {lastDay && (
        <Text color={lastDay < today ? 'danger' : 'secondary'}>
          {wording.lastDay(lastDay, today)}
        </Text>
      )}
    </RecordCard>
  );
};

export const PaperCard = ({ paper, today }) => {
  const { t } = useTranslation('suppliers');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const wording = useEvidenceWording();
  const { title, issuedOn, validUntil, covers, partCount } = paper;
  const lines = [
    `${format.day(issuedOn)} · ${t('parts', { count: partCount })}`,
    covers?.length > 0 && t('documents:declares', { fields: fieldNames.list(covers) }),
    validUntil ? wording.lastDay(validUntil, today) : t('noLastDay'),
  ];
  return (
    <RecordCard title={title} onPress={() => openDocument(paper)}>
      <Text color="secondary">{lines.filter(Boolean).join('\n')}</Text>
      {hasEnded(paper, today) ? (
        <StandingChip standing="expired" />
      ) : (
        <LapseChip lastDay={validUntil} today={today} />
      )}
    </RecordCard>
  );
};

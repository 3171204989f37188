import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import DocChip from '../portfolio/DocChip';
import { Card, Column, DetailRow, GradeChip, Row, Text } from '../ui';

const SkuSummary = ({ sku }) => {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const docState = docStateOn(sku, useToday());
  const foodContact = { true: 'yes', false: 'no' }[sku.foodContact] ?? 'unknown';
  return (
    <Card testID="sku-summary">
      <Row gap="md">
        <GradeChip grade={sku.grade} size={52} />
        <Column gap={null} grow>
          <Text variant="label">{t(`common:grade.${sku.grade ?? 'none'}`)}</Text>
          <Text variant="caption" color="secondary">
            {t(sku.grade ? 'sku.gradeNote' : 'sku.noGradeNote')}
          </Text>
        </Column>
      </Row>
      <DetailRow label={t('filter.docStates')}>
        <DocChip state={docState} />
      </DetailRow>
      {sku.docValidUntil ? (
        <DetailRow label={t('sku.validUntil')} value={format.day(sku.docValidUntil)} />
      ) : null}
      <DetailRow
        label={t('sku.markets')}
        value={format.list(sku.markets.map(format.country)) || t('sku.noMarkets')}
      />
      <DetailRow label={t('sku.foodContact.label')} value={t(`sku.foodContact.${foodContact}`)} />
      {sku.gtins.length > 0 && <DetailRow label={t('sku.gtin')} value={sku.gtins.join('\n')} />}
    </Card>
  );
};

export default SkuSummary;

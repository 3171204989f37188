import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { marketsInShort } from '@packaging-tracker/rules/markets';
import { useTranslation } from 'react-i18next';

import { openDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import DocChip from '../portfolio/DocChip';
import { Button, Callout, Card, Column, DetailRow, GradeChip, Row, Text } from '../ui';

const SkuSummary = ({ sku, documents = [] }) => {
  const { t, i18n } = useTranslation('portfolio');
  const format = useFormat();
  const today = useToday();
  const docState = docStateOn(sku, today);
  const foodContact = { true: 'yes', false: 'no' }[sku.foodContact] ?? 'unknown';
  const declarations = documents.filter(
    ({ kind, status }) => kind === 'doc' && status === 'current',
  );
  const declaration =
    declarations.find(({ language }) => language === i18n.language) ?? declarations[0];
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
      {sku.docFileMissing && docState === 'issued' && (
        <Callout tone="warning" message={t('documents:absence.issued-without-file')} />
      )}
      {sku.docValidUntil ? (
        <DetailRow label={t('sku.validUntil')} value={format.day(sku.docValidUntil)} />
      ) : null}
      {sku.evidenceLastDay ? (
        <DetailRow label={t('sku.evidenceUntil')} value={format.day(sku.evidenceLastDay)} />
      ) : null}
      <DetailRow
        label={t('sku.markets')}
        value={format.list(marketsInShort(sku.markets).map(format.country)) || t('sku.noMarkets')}
      />
      <DetailRow label={t('sku.foodContact.label')} value={t(`sku.foodContact.${foodContact}`)} />
      {sku.gtins.length > 0 && <DetailRow label={t('sku.gtin')} value={sku.gtins.join('\n')} />}
      {declaration && (
        <Button
          variant="secondary"
          size="small"
          icon="file-certificate-outline"
          title={t('documents:readDeclaration')}
          onPress={() => openDocument(declaration)}
        />
      )}
    </Card>
  );
};

export default SkuSummary;

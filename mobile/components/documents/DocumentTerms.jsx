import { entryFor } from '@packaging-tracker/rules/evidence/coverage';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { useEvidenceWording } from '../evidence/useEvidenceWording';
import { Text } from '../ui';

/** A current DoC's last day is its SKU's, which a sheet may have moved since it was filed. */
export const lastDayOf = (document, sku) =>
  document.kind === 'doc' && document.status === 'current'
    ? sku.docValidUntil
    : document.validUntil;

/** The parts that joined the pack after a whole-pack declaration was filed. */
const partsLeftOut = (document, sku) =>
  document.status === 'current' && document.coveredParts && !document.partKey
    ? sku.components.filter((part) => !entryFor(document, part)).map(({ name }) => name)
    : [];

/** What a document covers, until when, and who stands behind it. */
const DocumentTerms = ({ document, sku, today }) => {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const wording = useEvidenceWording();
  const { component, partRetired, unconfirmed, covers, countsFor } = document;
  const fields = countsFor?.length ? countsFor : covers;
  const lastDay = lastDayOf(document, sku);
  const leftOut = partsLeftOut(document, sku);

  const terms = [
    component && t(partRetired ? 'retiredPart' : 'covers', { component }),
    fields && t('declares', { fields: fields.length ? fieldNames.list(fields) : t('neither') }),
    lastDay && wording.lastDay(lastDay, today),
  ];
  const cautions = [
    unconfirmed && t('evidence:explained.unconfirmed'),
    leftOut.length > 0 && t('leftOut', { parts: format.list([...new Set(leftOut)]) }),
  ];
  const origin = wording.origin(document).filter(Boolean).join(' · ');
  const lines = (texts, color) =>
    texts.filter(Boolean).map((text) => (
      <Text key={text} color={color}>
        {text}
      </Text>
    ));

  return (
    <>
      {lines(terms, 'secondary')}
      {lines(cautions, 'warning')}
      {origin ? (
        <Text variant="caption" color="secondary">
          {origin}
        </Text>
      ) : null}
    </>
  );
};

export default DocumentTerms;

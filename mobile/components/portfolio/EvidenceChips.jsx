import { advisoryTest } from '@packaging-tracker/rules/advisories';
import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../ui';

/** What a list's row knows of a SKU's evidence, also on a later day than its last sync. */
const EvidenceChips = ({ sku, today }) => {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const lapsed = sku.evidenceLastDay < today;
  return (
    <>
      {sku.docFileMissing && docStateOn(sku, today) === 'issued' && (
        <Chip tone="warning" icon="file-alert-outline" label={t('noDocFile')} />
      )}
      {sku.hasGaps && <Chip tone="warning" icon="alert-outline" label={t('hasGaps')} />}
      {advisoryTest('evidence-lapsing', today)(sku) && (
        <Chip
          tone={lapsed ? 'danger' : 'warning'}
          icon={lapsed ? 'calendar-remove-outline' : 'timer-sand'}
          label={t(lapsed ? 'evidenceEnded' : 'evidenceEnds', {
            day: format.day(sku.evidenceLastDay),
          })}
        />
      )}
    </>
  );
};

export default EvidenceChips;

import { declarationsInForce, undeclaredFields } from '@packaging-tracker/rules/evidence/coverage';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';

function fieldsLacking(sku, today) {
  const declarations = declarationsInForce(sku, today);
  const parts = sku.components.length > 0 ? sku.components : [undefined];
  return [...new Set(parts.flatMap((part) => undeclaredFields(sku, declarations, part)))];
}

/** Gives the sentence for a kind of document that a SKU in full lacks. */
export function useAbsenceText() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const today = useToday();
  return ({ kind, reason, parts }, sku) => {
    // Declarations may be on file and still have ended, or cover too little.
    const fallsShort =
      kind === 'substance' &&
      reason === 'none' &&
      sku.documents.some((document) => document.kind === kind && document.status === 'current');
    return fallsShort
      ? t('evidence:undeclared', { fields: fieldNames.list(fieldsLacking(sku, today)) })
      : t(`absence.${reason}`, { parts: format.list(parts) });
  };
}

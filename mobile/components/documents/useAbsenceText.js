import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

/** Gives the sentence for a kind of document that a SKU lacks. */
export function useAbsenceText() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  return ({ reason, parts }) => t(`absence.${reason}`, { parts: format.list(parts) });
}

import { fieldNames } from '@packaging-tracker/rules/field-names';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

/** The rules' `fieldNames` in the user's language, and several as a `list` within a sentence. */
export function useFieldNames() {
  const names = fieldNames(useTranslation('rules').t);
  const format = useFormat();
  return { ...names, list: (fields) => format.list(fields.map(names.name)) };
}

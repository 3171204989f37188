import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

/** Missing fields in words: one as a `title`, or several as a `list` within a sentence. */
export function useFieldNames() {
  const { t } = useTranslation();
  const format = useFormat();
  const nameIn = (namespace) => (field) =>
    KNOWN_FIELDS.includes(field) ? t(`${namespace}:fields.${field}`) : field;
  return {
    title: nameIn('requests'),
    list: (fields) => format.list(fields.map(nameIn('portfolio'))),
  };
}

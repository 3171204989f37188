import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

/** Gives the words for one value of one filter. */
export function useFilterLabel() {
  const { t } = useTranslation('portfolio');
  const format = useFormat();
  const labels = {
    grades: (grade) => t(`common:grade.${grade ?? 'none'}`),
    docStates: (state) => t(`doc.${state}`),
    markets: format.country,
    flags: (flag) => t(`flags.${flag}`),
  };
  return (group, value) => labels[group](value);
}

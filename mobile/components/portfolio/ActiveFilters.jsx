import { useTranslation } from 'react-i18next';

import { activeFilters, toggleFilter } from '../../services/portfolio/search';
import { ChoiceChip, Row } from '../ui';
import { useFilterLabel } from './useFilterLabel';

const ActiveFilters = ({ filter, onChange }) => {
  const { t } = useTranslation('portfolio');
  const labelOf = useFilterLabel();
  const active = activeFilters(filter);
  if (active.length === 0) return null;

  return (
    <Row wrap>
      {active.map(({ group, value }) => (
        <ChoiceChip
          key={`${group}:${value}`}
          icon="close"
          title={labelOf(group, value)}
          label={t('filter.remove', { filter: labelOf(group, value) })}
          onPress={() => onChange(toggleFilter(filter, group, value))}
        />
      ))}
    </Row>
  );
};

export default ActiveFilters;

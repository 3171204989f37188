import { DOC_STATES } from '@packaging-tracker/rules/doc-state';
import { GRADES } from '@packaging-tracker/rules/grades';
import { useTranslation } from 'react-i18next';

import { FLAGS, NO_FILTER, toggleFilter } from '../../services/portfolio/search';
import { Button, ChoiceChip, Column, Row, Sheet, Text } from '../ui';
import { useFilterLabel } from './useFilterLabel';

// Apart from the sheet, so that nothing is labelled or sorted while that is closed.
const Choices = ({ filter, markets, onChange }) => {
  const { t, i18n } = useTranslation('portfolio');
  const labelOf = useFilterLabel();
  const byName = (a, b) =>
    labelOf('markets', a).localeCompare(labelOf('markets', b), i18n.language);
  const groups = {
    grades: [...GRADES, null],
    docStates: DOC_STATES,
    flags: FLAGS,
    markets: [...markets].sort(byName),
  };

  return Object.entries(groups)
    .filter(([, values]) => values.length > 0)
    .map(([group, values]) => (
      <Column key={group} gap="sm">
        <Text variant="label">{t(`filter.${group}`)}</Text>
        <Row wrap>
          {values.map((value) => (
            <ChoiceChip
              key={value}
              title={labelOf(group, value)}
              selected={filter[group].includes(value)}
              onPress={() => onChange(toggleFilter(filter, group, value))}
            />
          ))}
        </Row>
      </Column>
    ));
};

const FilterSheet = ({ filter, markets, count, onChange, ...props }) => {
  const { t } = useTranslation('portfolio');
  const footer = (
    <Row>
      <Button variant="quiet" title={t('filter.clear')} onPress={() => onChange(NO_FILTER)} />
      <Button title={t('filter.show', { count })} onPress={props.onClose} style={{ flex: 1 }} />
    </Row>
  );

  return (
    <Sheet title={t('filter.title')} footer={footer} {...props}>
      <Choices filter={filter} markets={markets} onChange={onChange} />
    </Sheet>
  );
};

export default FilterSheet;

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import SelectionActions from '../documents/SelectionActions';
import { Button, Row, Text } from '../ui';

/** What can be done with the ticked SKUs. They stay ticked when the search changes. */
const SelectionBar = ({ selection: { ids, set }, all, found }) => {
  const { t } = useTranslation('portfolio');
  const selected = useMemo(() => all.filter(({ id }) => ids.has(id)), [all, ids]);
  const allTicked = found.every(({ id }) => ids.has(id));
  return (
    <>
      <Row spread wrap>
        <Text variant="label" aria-live="polite">
          {t('select.count', { count: selected.length })}
        </Text>
        <Button
          variant="quiet"
          size="small"
          title={allTicked ? t('select.none') : t('select.all', { count: found.length })}
          onPress={() => set(allTicked ? [] : [...ids, ...found.map(({ id }) => id)])}
        />
      </Row>
      <SelectionActions skus={selected} />
    </>
  );
};

export default SelectionBar;

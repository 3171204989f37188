import { KNOWN_FIELDS } from '@packaging-tracker/rules/fields';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { Button, Callout, Card, ChoiceChip, Row, Text } from '../ui';

const notOwed = ({ fields, listedFields = [] }) =>
  [...new Set([...KNOWN_FIELDS, ...listedFields])].filter((field) => !fields.includes(field));

/** The fields to ask for: those that are owed, as far as the user's `ticks` don't say otherwise. */
export const chosenFields = (part, ticks) =>
  [...part.fields, ...notOwed(part)].filter(
    (field) => new Map(ticks).get(field) ?? part.fields.includes(field),
  );

/** The part, and the fields to tick. The form keeps each change in `ticks`, as `[field, ticked]`. */
const PartToAsk = ({ part }) => {
  const { t } = useTranslation('requests');
  const fieldNames = useFieldNames();
  const [{ value: ticks }, { error }, { setValue }] = useField('ticks');
  const [unfolded, setUnfolded] = useState(false);
  const { partName, partCode, material, fields, lapsingFields = [], affectedCount } = part;
  const chosen = chosenFields(part, ticks);
  const others = notOwed(part);
  const showsOthers = unfolded || fields.length === 0;
  const lapsing = chosen.filter((field) => lapsingFields.includes(field));

  const choices = (title, offered) => (
    <>
      <Text variant="strong" color="secondary">
        {title}
      </Text>
      <Row wrap>
        {offered.map((field) => (
          <ChoiceChip
            key={field}
            title={fieldNames.title(field)}
            selected={chosen.includes(field)}
            onPress={() => setValue([...ticks, [field, !chosen.includes(field)]])}
          />
        ))}
      </Row>
    </>
  );

  return (
    <Card
      icon="layers-outline"
      title={partName}
      subtitle={[material, partCode].filter(Boolean).join(' · ')}
    >
      {fields.length === 0 && <Text>{t('form.nothingOwed')}</Text>}
      {choices(t('form.fields'), fields.length > 0 ? fields : others)}
      {lapsing.length > 0 && (
        <Text color="warning">{t('form.lapsing', { fields: fieldNames.list(lapsing) })}</Text>
      )}
      {unfolded && choices(t('form.otherFields'), others)}
      {!showsOthers && others.length > 0 && (
        <Button
          variant="quiet"
          size="small"
          icon="plus"
          title={t('form.otherFields')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setUnfolded(true)}
        />
      )}
      {(showsOthers || lapsing.length > 0) && <Text color="secondary">{t('form.oldCounts')}</Text>}
      {error && (
        <Text role="alert" color="danger">
          {error}
        </Text>
      )}
      {affectedCount > 0 && (
        <Callout
          tone="success"
          icon="package-variant-closed"
          message={t('helps', { count: affectedCount })}
        />
      )}
    </Card>
  );
};

export default PartToAsk;

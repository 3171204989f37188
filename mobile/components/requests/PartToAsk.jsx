import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { useFieldNames } from '../../hooks/useFieldNames';
import { Callout, Card, ChoiceChip, Row, Text } from '../ui';

/** The part, and its missing fields to tick. The form keeps those that are `leftOut`. */
const PartToAsk = ({ part: { partName, partCode, material, fields, affectedCount } }) => {
  const { t } = useTranslation('requests');
  const fieldNames = useFieldNames();
  const [{ value: leftOut }, { error }, { setValue }] = useField('leftOut');
  const toggle = (field) =>
    setValue(
      leftOut.includes(field) ? leftOut.filter((other) => other !== field) : [...leftOut, field],
    );
  return (
    <Card
      icon="layers-outline"
      title={partName}
      subtitle={[material, partCode].filter(Boolean).join(' · ')}
    >
      <Text variant="strong" color="secondary">
        {t('form.fields')}
      </Text>
      <Row wrap>
        {fields.map((field) => (
          <ChoiceChip
            key={field}
            title={fieldNames.title(field)}
            selected={!leftOut.includes(field)}
            onPress={() => toggle(field)}
          />
        ))}
      </Row>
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

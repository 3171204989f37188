import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import Results from '../evidence/Results';
import ComponentAsking from '../requests/ComponentAsking';
import { Chip, Column, Row, Text } from '../ui';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  linked: { borderColor: colors.brand, backgroundColor: colors.selected },
  name: { flexShrink: 1 },
}));

function amountOf({ weightG, quantity, weightShare }, t, format) {
  const weight = weightG != null && t('sku.grams', { weight: format.number(weightG) });
  const count = (quantity ?? 1) !== 1 && format.number(quantity);
  return [
    count && (weight ? `${count} × ${weight}` : t('sku.quantity', { quantity: count })),
    !count && weight,
    (weightShare ?? 100) !== 100 && t('sku.share', { share: format.percent(weightShare) }),
  ];
}

/** What the part's supplier owes. A field is named once, under the gravest thing that is true of it. */
const Owed = ({ component }) => {
  const { t } = useTranslation('evidence');
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { breaches, missingFields, undeclaredFields, lapsingFields, lastDay } = component;
  const named = new Set(breaches.map(({ field }) => field));
  const lines = [
    ['portfolio:sku.missing', missingFields],
    ['undeclared', undeclaredFields],
    ['lapsing', lapsingFields],
  ].map(([key, all]) => {
    const fields = all.filter((field) => !named.has(field));
    fields.forEach(named.add, named);
    const day = lastDay && format.day(lastDay);
    return fields.length > 0 && t(key, { fields: fieldNames.list(fields), day });
  });
  return lines.filter(Boolean).map((line) => (
    <Text key={line} variant="strong" color="warning">
      {line}
    </Text>
  ));
};

const ComponentRow = ({ sku, component, today, linked, ...props }) => {
  const { t } = useTranslation('portfolio');
  const styles = useStyles();
  const format = useFormat();
  const { name, material, supplierName, partCode, missingFields, results } = component;
  const lines = [
    [material, ...amountOf(component, t, format)],
    [supplierName, partCode],
  ].map((facts) => facts.filter(Boolean).join(' · '));

  return (
    <View
      testID={linked ? 'linked-component' : 'component'}
      style={[styles.row, linked && styles.linked]}
      {...props}
    >
      <Column gap={null}>
        <Row wrap spread>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          {missingFields.length > 0 && (
            <Chip tone="warning" icon="alert-outline" label={t('sku.gap')} />
          )}
        </Row>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} color="secondary">
            {line}
          </Text>
        ))}
      </Column>
      <Owed component={component} />
      <Results results={results} today={today} />
      <ComponentAsking sku={sku} component={component} />
    </View>
  );
};

export default ComponentRow;

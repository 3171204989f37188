import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldNames } from '../../hooks/useFieldNames';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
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

const ComponentRow = ({ sku, component, linked, ...props }) => {
  const { t } = useTranslation('portfolio');
  const styles = useStyles();
  const format = useFormat();
  const fieldNames = useFieldNames();
  const { name, material, weightG, supplierName, partCode, missingFields } = component;
  const hasGap = missingFields.length > 0;
  const weight = weightG != null && t('sku.grams', { weight: format.number(weightG) });
  const { quantity, weightShare } = component;
  const count = (quantity ?? 1) !== 1 && format.number(quantity);
  const amount =
    count && weight
      ? `${count} × ${weight}`
      : weight || (count && t('sku.quantity', { quantity: count }));
  const share =
    (weightShare ?? 100) !== 100 && t('sku.share', { share: format.percent(weightShare) });
  const lines = [
    [material, amount, share],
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
          {hasGap && <Chip tone="warning" icon="alert-outline" label={t('sku.gap')} />}
        </Row>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} color="secondary">
            {line}
          </Text>
        ))}
      </Column>
      {hasGap && (
        <Text variant="strong" color="warning">
          {t('sku.missing', { fields: fieldNames.list(missingFields) })}
        </Text>
      )}
      {hasGap && <ComponentAsking sku={sku} component={component} />}
    </View>
  );
};

export default ComponentRow;

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../../styles';
import Icon from './Icon';
import Text from './Text';

const styles = StyleSheet.create({
  // Keeps the chip as wide as its words in a column, and lets a row centre it.
  holder: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, minWidth: 0 },
});

const Chip = ({ label, icon, tone = 'neutral', style }) => {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {icon ? <Icon name={icon} size={14} color={text} /> : null}
        <Text variant="tag" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
};

// Memoised, since a list row that is reused for another SKU mostly shows the same chips.
export default memo(Chip);

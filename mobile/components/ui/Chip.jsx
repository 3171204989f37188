import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../../styles';
import Icon from './Icon';
import Text from './Text';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});

const Chip = ({ label, icon, tone = 'neutral', style }) => {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : null}
      <Text variant="tag" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
};

export default Chip;

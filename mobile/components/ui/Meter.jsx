import { View } from 'react-native';

import { radius, useTheme } from '../../styles';

/** A progress bar; `value` runs from 0 to 1. */
const Meter = ({ value, label, onHero = false, color = onHero ? 'lime' : 'graphic', style }) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const bar = { height: onHero ? 12 : 8, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: onHero ? colors.heroShade : colors.border }, style]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] ?? color }]} />
    </View>
  );
};

export default Meter;

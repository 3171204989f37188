import { View } from 'react-native';

import { makeStyles } from '../../styles';
import Tappable from './Tappable';
import Text from './Text';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.xl + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.xl,
  },
  active: { backgroundColor: colors.brand },
}));

/** `options` are `{ value, label }`. */
const Segments = ({ options, value, onChange, style }) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            style={[styles.segment, active && styles.active]}
          >
            <Text variant="strong" color={active ? 'onBrand' : 'brand'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
};

export default Segments;

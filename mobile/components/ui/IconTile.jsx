import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLayout';
import { size as sizes, useTheme } from '../../styles';
import Icon from './Icon';

// Tiles from this size up stand above their words, and smaller ones beside them.
const STANDS_ALONE = 64;

/** Decoration. Beside large text it gives up its place to the words. */
const IconTile = ({ icon, tone = 'success', size = sizes.touch, round = false }) => {
  const { text, fill } = useTheme().tones[tone];
  if (useLargeText() && size < STANDS_ALONE) return null;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.32),
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
};

export default IconTile;

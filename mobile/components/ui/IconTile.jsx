import { View } from 'react-native';

import { size as sizes, useTheme } from '../../styles';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'success', size = sizes.touch, round = false }) => {
  const { text, fill } = useTheme().tones[tone];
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

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { useTheme } from '../../styles';

/** Always decorative: the control or text beside it carries the name. */
const Icon = ({ name, size = 24, color = 'secondary', style }) => {
  const { colors } = useTheme();
  return (
    // The box holds the icon's place until its font has loaded, so nothing moves under a tap.
    <View aria-hidden style={[{ width: size, height: size, justifyContent: 'center' }, style]}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} />
    </View>
  );
};

export default Icon;

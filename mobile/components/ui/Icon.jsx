import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../styles';

/** Always decorative: the control or text beside it carries the name. */
const Icon = ({ name, size = 24, color = 'secondary', style }) => {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;

import { View } from 'react-native';

import { space } from '../../styles';

export const Column = ({ gap = 'md', grow = false, style, ...props }) => (
  <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />
);

export const Row = ({ gap = 'sm', wrap = false, spread = false, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: 'center', gap: space[gap] },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

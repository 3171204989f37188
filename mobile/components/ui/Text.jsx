import { Text as NativeText } from 'react-native';

import { useTheme } from '../../styles';

const HEADINGS = new Set(['title', 'heading', 'subheading']);

/** `variant` names a style of the type scale, and `color` a colour of the theme. */
const Text = ({ variant = 'body', color = 'text', center = false, style, ...props }) => {
  const { type, colors } = useTheme();
  return (
    <NativeText
      role={HEADINGS.has(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
};

export default Text;

import { Text as NativeText } from 'react-native';

import { MAX_TEXT_SCALE, scaleText, useTheme } from '../../styles';

const HEADINGS = new Set(['title', 'heading', 'subheading']);

/** `variant` names a style of the type scale, and `color` a colour of the theme. */
const Text = ({
  variant = 'body',
  color = 'text',
  center = false,
  maxFontSizeMultiplier = MAX_TEXT_SCALE,
  style,
  ...props
}) => {
  const { type, colors } = useTheme();
  return (
    <NativeText
      role={HEADINGS.has(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaleText(
        [type[variant], { color: colors[color] }, center && { textAlign: 'center' }, style],
        maxFontSizeMultiplier,
      )}
      {...props}
    />
  );
};

export default Text;

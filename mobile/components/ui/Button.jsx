import { ActivityIndicator } from 'react-native';

import { makeStyles, useTheme } from '../../styles';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const useStyles = makeStyles(({ colors, tones, radius, shadow, space }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.xl,
  },
  regular: { minHeight: 52, paddingHorizontal: space.xl, paddingVertical: space.md },
  small: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  primary: { backgroundColor: colors.brand, ...shadow.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.brand },
  quiet: { paddingHorizontal: space.md },
  destructive: { backgroundColor: tones.danger.fill },
  label: { flexShrink: 1, minWidth: 0 },
}));

const Button = ({
  title,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled = false,
  label = title,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color =
    { primary: colors.onBrand, destructive: tones.danger.text }[variant] ?? colors.brand;
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.base, styles[size], styles[variant], style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon ? <Icon name={icon} size={20} color={color} /> : null}
      <Text
        variant={size === 'small' ? 'strong' : 'label'}
        center
        style={[styles.label, { color }]}
      >
        {title}
      </Text>
    </Tappable>
  );
};

export default Button;

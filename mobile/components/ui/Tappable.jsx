import { Pressable, StyleSheet } from 'react-native';

import { size } from '../../styles';

const styles = StyleSheet.create({
  base: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.6 },
});

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
const Tappable = ({ role = 'button', label, disabled = false, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      styles.base,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Tappable;

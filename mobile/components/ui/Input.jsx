import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { makeStyles, MAX_TEXT_SCALE, scaleText, useTheme } from '../../styles';
import Icon from './Icon';

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    paddingRight: space.md,
    fontSize: type.lead.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));

/** A bare text box. `label` is its accessible name; forms use `TextField`, which also prints it. */
const Input = ({ label, icon, right, invalid, onBlur, style, inputStyle, ...props }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const handleBlur = () => {
    setFocused(false);
    onBlur?.();
  };
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>
      {icon ? <Icon name={icon} size={20} /> : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        onFocus={() => setFocused(true)}
        onBlur={handleBlur}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={scaleText([styles.input, props.multiline && styles.multiline, inputStyle])}
        {...props}
      />
      {right}
    </View>
  );
};

export default Input;

import { makeStyles } from '../../styles';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.selected },
  label: { flexShrink: 1, minWidth: 0 },
}));

/** A chip to tap: a checkbox when `selected` is given, otherwise a button. */
const ChoiceChip = ({ title, selected, icon = selected ? 'check' : null, style, ...props }) => {
  const styles = useStyles();
  const color = selected === false ? 'text' : 'brand';
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={title}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <Text variant="strong" color={color} style={styles.label}>
        {title}
      </Text>
    </Tappable>
  );
};

export default ChoiceChip;

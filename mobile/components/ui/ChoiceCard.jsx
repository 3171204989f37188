import { makeStyles } from '../../styles';
import Icon from './Icon';
import { Column } from './Layout';
import Tappable from './Tappable';
import Text from './Text';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand },
}));

/** `role` is radio or checkbox. */
const ChoiceCard = ({
  title,
  subtitle,
  right,
  selected = false,
  role = 'radio',
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      style={[styles.card, selected && styles.selected, style]}
      {...props}
    >
      <Icon name={MARKS[role][Number(selected)]} color={selected ? 'brand' : 'outline'} />
      <Column gap={null} grow>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
      </Column>
      {right}
    </Tappable>
  );
};

export default ChoiceCard;

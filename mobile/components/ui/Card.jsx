import { View } from 'react-native';

import { makeStyles } from '../../styles';
import Icon from './Icon';
import { Column, Row } from './Layout';
import Tappable from './Tappable';
import Text from './Text';

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  standard: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  feature: { padding: space.xl, borderRadius: radius.xl, ...shadow.floating },
  selected: { borderColor: colors.brand, backgroundColor: colors.selected },
}));

/** With `onPress`, the whole card is one button, so it must hold no other control. */
const Card = ({ title, subtitle, icon, right, variant, selected, style, children, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface
      style={[styles.standard, styles[variant], selected && styles.selected, style]}
      aria-current={selected && props['aria-checked'] === undefined ? true : undefined}
      {...props}
    >
      {title ? (
        <Row>
          {icon ? <Icon name={icon} size={22} color="graphic" /> : null}
          <Column gap={null} grow>
            <Text variant="subheading">{title}</Text>
            {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
          </Column>
          {right}
        </Row>
      ) : null}
      {children}
    </Surface>
  );
};

export default Card;

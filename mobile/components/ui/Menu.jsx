import { Children, Fragment } from 'react';
import { Switch, View } from 'react-native';

import { makeStyles, useTheme } from '../../styles';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import { Column } from './Layout';
import Tappable from './Tappable';
import Text from './Text';

const useStyles = makeStyles(({ colors, space }) => ({
  menu: { padding: 0, gap: 0 },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  passive: { pointerEvents: 'none' },
}));

/** One card of rows, with dividers between them. */
export const Menu = ({ style, children }) => {
  const styles = useStyles();
  return (
    <Card style={[styles.menu, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

/** `right` takes the place of the chevron. */
export const MenuRow = ({
  icon,
  tone,
  title,
  titleVariant = 'label',
  subtitle,
  right,
  ...props
}) => {
  const styles = useStyles();
  const Surface = props.onPress ? Tappable : View;
  return (
    <Surface accessibilityHint={props.label && subtitle} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <Column gap={null} grow>
        <Text variant={titleVariant}>{title}</Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
      </Column>
      {right ?? (props.onPress && <Icon name="chevron-right" />)}
    </Surface>
  );
};

/** The whole row is the switch, for thumbs and for screen readers. */
export const SwitchRow = ({ value, onChange, ...props }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <MenuRow
      role="switch"
      label={props.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View aria-hidden inert style={styles.passive}>
          <Switch
            value={value}
            trackColor={{ false: colors.outline, true: colors.graphic }}
            thumbColor={colors.onHero}
            activeThumbColor={colors.onHero}
          />
        </View>
      }
      {...props}
    />
  );
};

import { View } from 'react-native';

import { makeStyles } from '../../styles';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const MAX_COUNT = 99;
const ICON_COLORS = { plain: 'secondary', hero: 'onHero', filled: 'onBrand' };

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  base: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hero: { backgroundColor: colors.heroGlass },
  filled: { backgroundColor: colors.brand },
  bubble: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.amber,
  },
}));

/** `label` is the accessible name, and should include the `count` where there is one. */
const IconButton = ({ icon, variant = 'plain', count = 0, style, ...props }) => {
  const styles = useStyles();
  return (
    <Tappable style={[styles.base, styles[variant], style]} {...props}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {count > 0 && (
        <View style={styles.bubble}>
          <Text variant="tag" color="onAmber" center maxFontSizeMultiplier={1.2}>
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
};

export default IconButton;

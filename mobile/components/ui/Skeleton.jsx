import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { makeStyles } from '../../styles';
import Card from './Card';
import { Column, Row } from './Layout';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '1s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  rows: { gap: space.md },
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    backgroundColor: colors.skeleton,
  },
  bar: { height: 12, borderRadius: radius.sm, backgroundColor: colors.skeleton },
}));

const Skeleton = ({ rows = 3 }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.rows, !still && PULSE]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" grow>
              {['70%', '50%', '40%'].map((width) => (
                <View key={width} style={[styles.bar, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
};

export default Skeleton;

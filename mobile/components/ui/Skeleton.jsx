import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { makeStyles } from '../../styles';
import Card from './Card';
import { Column, Row } from './Layout';

const PULSE = { toValue: 1, duration: 2000, useNativeDriver: Platform.OS !== 'web' };
const OPACITY = { inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] };

function usePulse() {
  const still = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (still) return undefined;
    const pulse = Animated.loop(Animated.timing(phase, PULSE));
    pulse.start();
    return () => pulse.stop();
  }, [phase, still]);
  return still ? 1 : phase.interpolate(OPACITY);
}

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
  const opacity = usePulse();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.rows, { opacity }]}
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

import { Fragment } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../../styles';
import { Row, Text } from '../ui';

const DISC = 24;

const useStyles = makeStyles(({ colors, gradients }) => ({
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.heroShade,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.heroShade },
  reached: { backgroundColor: colors.onHero },
  current: { backgroundColor: colors.lime },
  reachedDigit: { color: gradients.hero[1] },
}));

/** Numbered steps for a hero. It is decoration: the hero's subtitle says the same in words. */
const Stepper = ({ count, current }) => {
  const styles = useStyles();
  return (
    <Row gap={null} aria-hidden>
      {Array.from({ length: count }, (_, step) => {
        const reached = step <= current;
        return (
          <Fragment key={step}>
            {step > 0 && <View style={[styles.line, reached && styles.reached]} />}
            <View
              style={[styles.disc, reached && styles.reached, step === current && styles.current]}
            >
              <Text
                variant="tag"
                color="onHero"
                maxFontSizeMultiplier={1}
                style={reached && styles.reachedDigit}
              >
                {step + 1}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </Row>
  );
};

export default Stepper;

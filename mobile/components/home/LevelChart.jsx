import { CHART_TICKS, describeLevelChart } from '@packaging-tracker/rules/level-history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import { Card, Row, Text } from '../ui';

const HEIGHT = 180;
const AXIS_WIDTH = 48;
const LINE = 3;
const LABEL_SCALE = 1.2;

const useStyles = makeStyles(({ colors, space, tones }) => ({
  plot: { height: HEIGHT, marginVertical: space.sm, marginLeft: AXIS_WIDTH },
  span: {
    position: 'absolute',
    bottom: 0,
    minWidth: LINE,
    borderTopWidth: LINE,
    borderTopColor: colors.graphic,
    backgroundColor: tones.success.fill,
  },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    opacity: 0.4,
    backgroundColor: colors.outline,
  },
  tick: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    width: AXIS_WIDTH - space.xs,
    marginBottom: -space.sm,
    textAlign: 'right',
  },
  ends: { marginLeft: AXIS_WIDTH },
}));

const share = (part) => `${100 * part}%`;

const Label = (props) => (
  <Text variant="caption" color="secondary" maxFontSizeMultiplier={LABEL_SCALE} {...props} />
);

/** Draws a `levelChart`. Screen readers get the sentence under it in place of the picture. */
const LevelChart = ({ chart }) => {
  const { t } = useTranslation('rules');
  const styles = useStyles();
  const { day, percent } = useFormat();
  return (
    <Card testID="level-chart">
      <View aria-hidden>
        <View style={styles.plot}>
          {chart.spans.map(({ level, start, width }) => (
            <View
              key={start}
              style={[
                styles.span,
                { left: share(start), width: share(width), height: `${level}%` },
              ]}
            />
          ))}
          {CHART_TICKS.map((level) => (
            <View key={level} style={[styles.gridLine, { bottom: `${level}%` }]} />
          ))}
          {CHART_TICKS.map((level) => (
            <Label key={level} style={[styles.tick, { bottom: `${level}%` }]}>
              {percent(level)}
            </Label>
          ))}
        </View>
        <Row spread style={styles.ends}>
          <Label>{day(chart.from)}</Label>
          <Label>{day(chart.to)}</Label>
        </Row>
      </View>
      <Text>{describeLevelChart(chart, { t, date: day, percent })}</Text>
    </Card>
  );
};

export default LevelChart;

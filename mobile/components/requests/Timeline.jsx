import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../styles';
import { Card, Column, Text } from '../ui';

const DOT = 12;

const useStyles = makeStyles(({ colors, space }) => ({
  event: {
    marginLeft: DOT / 2,
    paddingLeft: space.lg,
    paddingBottom: space.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  last: { paddingBottom: 0, borderLeftColor: colors.card },
  dot: {
    position: 'absolute',
    left: -DOT / 2 - 1,
    top: 0,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.graphic,
  },
  words: { marginTop: -space.xs },
}));

const Timeline = ({ request: { timeline: events, delivery } }) => {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const format = useFormat();
  const keyOf = (kind) =>
    kind === 'reminded' && delivery === 'not_configured' ? 'notReminded' : kind;
  return (
    <Card icon="timeline-clock-outline" title={t('timeline.title')}>
      <View role="list">
        {events.map(({ kind, at, by, email, how, contact }, index) => (
          <View
            key={index}
            role="listitem"
            style={[styles.event, index === events.length - 1 && styles.last]}
          >
            <View style={styles.dot} />
            <Column gap={null} style={styles.words}>
              <Text variant="strong">
                {how
                  ? t(`supplied.${how}`)
                  : t(`timeline.${keyOf(kind)}`, { by, email, ...contact })}
              </Text>
              <Text variant="caption" color="secondary">
                {format.moment(at)}
              </Text>
            </Column>
          </View>
        ))}
      </View>
    </Card>
  );
};

export default Timeline;

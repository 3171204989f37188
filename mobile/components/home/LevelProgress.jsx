import { daysBetween } from '@packaging-tracker/rules/calendar';
import { levelProgress, PROGRESS_DAYS } from '@packaging-tracker/rules/level-history';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useLevelHistory, useToday } from '../../hooks/useNextStep';
import { makeStyles } from '../../styles';
import { Icon, Tappable, Text } from '../ui';

const TRENDS = { 1: 'up', 0: 'neutral', '-1': 'down' };

const useStyles = makeStyles(({ colors, radius, space }) => ({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    backgroundColor: colors.heroShade,
  },
  label: { flexShrink: 1 },
}));

/** How the level has moved in 30 days, or since its first day. It opens the chart. */
const LevelProgress = () => {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const progress = levelProgress(useLevelHistory().data ?? [], today);

  const trend = progress && TRENDS[Math.sign(progress.points)];
  function wording() {
    const days = daysBetween(progress.since, today);
    const period = t(days === PROGRESS_DAYS ? 'progress.inDays' : 'progress.since', {
      days,
      date: format.day(progress.since),
    });
    return t(`progress.${trend}`, { count: Math.abs(progress.points), period });
  }

  return (
    <Tappable testID="level-progress" style={styles.pill} onPress={() => router.push('/level')}>
      <Icon name={trend ? `trending-${trend}` : 'chart-line'} size={20} color="onHero" />
      <Text variant="strong" color="onHero" style={styles.label}>
        {progress ? wording() : t('rules:levelHistory.title')}
      </Text>
      <Icon name="chevron-right" size={20} color="onHero" />
    </Tappable>
  );
};

export default LevelProgress;

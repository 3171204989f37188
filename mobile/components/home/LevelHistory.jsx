import { daysBetween } from '@packaging-tracker/rules/calendar';
import { levelChart, PROGRESS_DAYS } from '@packaging-tracker/rules/level-history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useLevelHistory, useToday } from '../../hooks/useNextStep';
import { Hero, LastSynced, List, Notice, QueryView, Screen } from '../common';
import { Card, Chip, Row, Segments, Text } from '../ui';
import LevelChart from './LevelChart';

const PERIODS = { month: PROGRESS_DAYS, year: 365, all: Infinity };

const Change = ({ change: { date, level, before } }) => {
  const { t } = useTranslation('home');
  const format = useFormat();
  const trend = level > before ? 'up' : 'down';
  return (
    <Card>
      <Row wrap>
        <Text style={{ flexGrow: 1 }}>{format.day(date)}</Text>
        {level !== null && before !== null && (
          <Chip
            icon={`trending-${trend}`}
            tone={trend === 'up' ? 'success' : 'danger'}
            label={t(`progress.${trend}`, { count: Math.abs(level - before), period: '' }).trim()}
          />
        )}
        <Text variant="label">{level === null ? '—' : format.percent(level)}</Text>
      </Row>
    </Card>
  );
};

/** The chart, and under it each day on which the level changed, newest first. */
const LevelHistory = () => {
  const { t } = useTranslation('home');
  const [period, setPeriod] = useState('month');
  const query = useLevelHistory();
  const today = useToday();
  const history = query.data ?? [];
  const chart = levelChart(history, today, PERIODS[period]);
  const changes = history
    .map((day, index) => ({ ...day, id: day.date, before: history[index - 1]?.level ?? null }))
    .filter(({ date }) => daysBetween(date, today) < PERIODS[period])
    .reverse();

  const header = history.length > 0 && (
    <>
      <Segments
        options={Object.keys(PERIODS).map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {chart && <LevelChart chart={chart} />}
      <LastSynced query={query} />
    </>
  );
  return (
    <Screen scroll={false} header={<Hero back title={t('rules:levelHistory.title')} />}>
      <List
        data={changes}
        header={header}
        renderItem={({ item }) => <Change change={item} />}
        empty={
          <QueryView
            query={query}
            empty={<Notice icon="chart-line" tone="neutral" title={t('level.none')} />}
          />
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
};

export default LevelHistory;

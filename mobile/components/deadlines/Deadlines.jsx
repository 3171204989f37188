import { deadlinesFrom } from '@packaging-tracker/rules/deadlines';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeadlines } from '../../hooks/useDeadlines';
import { useToday } from '../../hooks/useNextStep';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { Hero, LastSynced, Notice, QueryView, Screen } from '../common';
import { Callout, Segments } from '../ui';
import DeadlineCard from './DeadlineCard';

const Deadlines = () => {
  const { t } = useTranslation('deadlines');
  const { id: linkedId } = useLocalSearchParams();
  const query = useDeadlines();
  const today = useToday();
  const { scrollRef, targetRef, scrollOnce } = useScrollTarget();
  const [chosenPeriod, setPeriod] = useState(null);

  const all = query.data ?? [];
  const past = all.filter(({ date }) => date < today).reverse();
  const period = chosenPeriod ?? (past.some(({ id }) => id === linkedId) ? 'past' : 'upcoming');
  const shown = period === 'past' ? past : deadlinesFrom(all, today);
  const linked = {
    selected: true,
    testID: 'linked-deadline',
    ref: targetRef,
    onLayout: scrollOnce,
  };

  return (
    <Screen
      header={<Hero back title={t('title')} subtitle={t('subtitle')} />}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <Segments
        options={['upcoming', 'past'].map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView
        query={query}
        isEmpty={() => shown.length === 0}
        empty={<Notice icon="calendar-blank-outline" title={t('empty')} />}
      >
        {() =>
          shown.map((deadline) => (
            <DeadlineCard
              key={deadline.id}
              deadline={deadline}
              today={today}
              {...(deadline.id === linkedId && linked)}
            />
          ))
        }
      </QueryView>
      {shown.some(({ conditional }) => conditional) && <Callout message={t('earliestNote')} />}
      <LastSynced query={query} />
    </Screen>
  );
};

export default Deadlines;

import { deadlinesFrom } from '@packaging-tracker/rules/deadlines';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeadlines } from '../../hooks/useDeadlines';
import { useToday } from '../../hooks/useNextStep';
import { QueryView } from '../common';
import { Chip, Icon } from '../ui';
import DeadlineCard from './DeadlineCard';

const NextDeadline = () => {
  const { t } = useTranslation('deadlines');
  const today = useToday();
  const query = useDeadlines();
  if (!query.data) return <QueryView query={query} rows={1} />;

  const [next, ...later] = deadlinesFrom(query.data, today);
  if (!next) return null;

  const sameDay = later.filter(({ date }) => date === next.date).length;
  return (
    <DeadlineCard
      testID="next-deadline"
      title={t('next')}
      right={<Icon name="chevron-right" />}
      deadline={next}
      today={today}
      onPress={() => router.push('/deadlines')}
    >
      {sameDay > 0 && <Chip tone="info" label={t('sameDay', { count: sameDay })} />}
    </DeadlineCard>
  );
};

export default NextDeadline;

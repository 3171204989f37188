import { deadlinesFrom } from '@packaging-tracker/rules/deadlines';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDeadlines } from '../../hooks/useDeadlines';
import { useToday } from '../../hooks/useNextStep';
import { QueryView } from '../common';
import { Button } from '../ui';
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
      deadline={next}
      today={today}
      note={sameDay > 0 && t('sameDay', { count: sameDay })}
    >
      <Button
        variant="secondary"
        size="small"
        title={t('all')}
        onPress={() => router.push('/deadlines')}
      />
    </DeadlineCard>
  );
};

export default NextDeadline;

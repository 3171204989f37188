import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminders } from '../../hooks/useReminders';
import { Hero, Notice, QueryView, Screen } from '../common';
import ReminderForm from './ReminderForm';

const ReminderEditor = () => {
  const { t } = useTranslation('reminders');
  const { id } = useLocalSearchParams();
  const query = useReminders();
  // Kept once found, so that the form doesn't vanish when the list loses it.
  const [reminder, setReminder] = useState();
  const listed = query.data?.find((candidate) => candidate.id === id);
  if (listed && !reminder) setReminder(listed);

  if (!id || reminder) return <ReminderForm reminder={reminder} />;
  return (
    <Screen header={<Hero back title={t('edit')} />}>
      <QueryView query={query}>
        {() => <Notice icon="alarm-off" tone="neutral" title={t('gone')} />}
      </QueryView>
    </Screen>
  );
};

export default ReminderEditor;

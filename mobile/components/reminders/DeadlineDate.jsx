import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDeadlines } from '../../hooks/useDeadlines';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNextStep';
import { Button } from '../ui';

/** Offers the linked deadline's date while the reminder has another. */
const DeadlineDate = ({ deadlineId }) => {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const today = useToday();
  const [{ value }, , { setValue }] = useField('date');
  const date = useDeadlines().data?.find(({ id }) => id === deadlineId)?.date;
  if (!date || date < today || date === value) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="calendar-arrow-right"
      title={t('form.useDeadline', { date: format.day(date) })}
      onPress={() => setValue(date)}
    />
  );
};

export default DeadlineDate;

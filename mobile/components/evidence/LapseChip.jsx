import { daysBetween } from '@packaging-tracker/rules/calendar';
import { LAPSE_WARNING_DAYS } from '@packaging-tracker/rules/evidence/standing';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui';

/** Shows only from 30 days before `lastDay` until that day. */
const LapseChip = ({ lastDay, today }) => {
  const { t } = useTranslation('evidence');
  const left = lastDay ? daysBetween(today, lastDay) : -1;
  if (left < 0 || left > LAPSE_WARNING_DAYS) return null;
  const label = left === 0 ? t('lastDayToday') : t('requests:marks.daysLeft', { count: left });
  return <Chip tone="warning" icon="timer-sand" label={label} />;
};

export default LapseChip;

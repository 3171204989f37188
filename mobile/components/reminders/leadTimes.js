const HOUR = 60;
const DAY = 24 * HOUR;

export const LEAD_CHOICES = [0, 15, HOUR, DAY, 7 * DAY];

/** `t` is that of the reminders namespace. */
export function leadLabel(t, minutes) {
  if (minutes === 0) return t('lead.none');
  if (minutes % DAY === 0) return t('lead.days', { count: minutes / DAY });
  if (minutes % HOUR === 0) return t('lead.hours', { count: minutes / HOUR });
  return t('lead.minutes', { count: minutes });
}

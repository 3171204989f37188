import { fireAtProblem, REMINDER_LIMITS } from '@packaging-tracker/rules/reminders';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { object, string } from 'yup';

const USUAL_HOUR = 9;
const MINUTE_MS = 60_000;

export const NO_LINK = { skuId: null, skuCode: null, workspaceId: null, deadlineId: null };

/** The form's values for a reminder, or for a new one tomorrow morning. Times are the device's. */
export function valuesOf(reminder) {
  const {
    title = '',
    leadMinutes = 0,
    skuId,
    skuCode,
    workspaceId,
    deadlineId,
  } = reminder ?? NO_LINK;
  const fireAt = reminder?.fireAt ?? setHours(addDays(startOfDay(Date.now()), 1), USUAL_HOUR);
  const [date, time] = format(fireAt, 'yyyy-MM-dd HH:mm').split(' ');
  return { title, date, time, leadMinutes, link: { skuId, skuCode, workspaceId, deadlineId } };
}

const fireAtOf = ({ date, time }) => parseISO(`${date}T${time}`);

/** A time that was left alone is neither checked nor sent, so a past reminder can be renamed. */
function keepsTime(values, reminder) {
  const before = reminder && valuesOf(reminder);
  return before?.date === values.date && before?.time === values.time;
}

export const schemaFor = (t, reminder) =>
  object({
    title: string()
      .trim()
      .required(t('errors.titleNeeded'))
      .max(REMINDER_LIMITS.titleLength, t('errors.titleTooLong', REMINDER_LIMITS)),
    time: string().test((time, { parent, createError }) => {
      if (keepsTime(parent, reminder)) return true;
      const problem =
        parent.date && time ? fireAtProblem(fireAtOf(parent), Date.now()) : 'incomplete';
      return !problem || createError({ message: t(`errors.${problem}`, REMINDER_LIMITS) });
    }),
  });

export const hasLeadPassed = (values, now) =>
  fireAtOf(values) - values.leadMinutes * MINUTE_MS <= now;

/** For an edit, only what the user changed: another device may have changed the rest since. */
export function fieldsOf(values, reminder) {
  const { leadMinutes, link } = values;
  const { skuId, deadlineId } = link;
  const title = values.title.trim();
  return {
    ...(title !== reminder?.title && { title }),
    ...(!keepsTime(values, reminder) && { fireAt: fireAtOf(values).toISOString() }),
    ...(leadMinutes !== reminder?.leadMinutes && { leadMinutes }),
    ...((skuId !== reminder?.skuId || deadlineId !== reminder?.deadlineId) && {
      skuId,
      deadlineId,
    }),
  };
}

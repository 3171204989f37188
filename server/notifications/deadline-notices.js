import { daysBetween } from '@packaging-tracker/rules/calendar';
import { deadlinesFrom } from '@packaging-tracker/rules/deadlines';
import { DEADLINES } from '../core/deadlines.js';
import { notifyUsers } from './notify.js';

const NOTICE_DAYS = [7, 30];

async function membersWithout(db, onceKey) {
  const members = await db
    .selectFrom('memberships')
    .select('userId')
    .except(db.selectFrom('notifications').select('userId').where('onceKey', '=', onceKey))
    .execute();
  return members.map(({ userId }) => userId);
}

/**
 * Gives every member of any workspace the notice that each coming deadline is due. After downtime
 * that is the shorter one only: a 30-day notice in the last week would mislead.
 */
export async function sendDeadlineNotices(context) {
  const today = context.clock.today();
  // Last first, so that the list, which is newest first, leads with the most pressing.
  for (const { id, date, conditional } of deadlinesFrom(DEADLINES, today).reverse()) {
    const days = NOTICE_DAYS.find((notice) => daysBetween(today, date) <= notice);
    if (!days) continue;
    const onceKey = `deadline ${id} ${date} ${days}`;
    await notifyUsers(context, await membersWithout(context.db, onceKey), {
      message: conditional ? 'notifications:conditionalDeadline' : 'notifications:deadline',
      values: { deadlineId: id, date, days },
      targetType: 'deadline',
      targetId: id,
      onceKey,
    });
  }
}

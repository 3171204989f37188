import { notifyUsers } from '../notifications/notify.js';
import { groupBy } from '../platform/db/helpers.js';
import { isQueued } from './outbox.js';

/**
 * Tells the admins of each workspace with mail waiting what to mend, once a day. The mail server's
 * own words are left out, since they can name another workspace's supplier.
 */
export async function tellAdmins(context, fault) {
  const { db, clock } = context;
  const admins = await db
    .selectFrom('memberships')
    .select(['workspaceId', 'userId'])
    .where('role', '=', 'admin')
    .where('workspaceId', 'in', db.selectFrom('mails').select('workspaceId').where(isQueued))
    .execute();
  for (const [workspaceId, members] of groupBy(admins, (admin) => admin.workspaceId)) {
    await notifyUsers(
      context,
      members.map(({ userId }) => userId),
      {
        workspaceId,
        message: `mail:heldUp.${fault}`,
        targetType: 'request',
        onceKey: `mail/${fault}/${workspaceId}/${clock.today()}`,
      },
    );
  }
}

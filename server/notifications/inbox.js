import { deadlinesIn } from '../core/deadlines.js';
import { inSnapshot } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { wordingIn } from '../platform/i18n.js';
import { decodeCursor, pageOf } from '../platform/paging.js';

const visibleTo =
  (userId) =>
  ({ and, or, eb, selectFrom }) =>
    and([
      eb('userId', '=', userId),
      or([
        eb('workspaceId', 'is', null),
        eb(
          'workspaceId',
          'in',
          selectFrom('memberships').select('workspaceId').where('userId', '=', userId),
        ),
      ]),
    ]);

function present({ message, messageValues, ...row }, { t, language }) {
  const values = JSON.parse(messageValues);
  if (values.date) values.date = wordingIn(language).format.date(values.date);
  values.deadline = deadlinesIn(language).find(({ id }) => id === values.deadlineId);
  return { ...row, title: t(`${message}.title`, values), body: t(`${message}.body`, values) };
}

/** A page of the user's notifications from all their workspaces, newest first. */
export function listNotifications(context, caller, { cursor, limit }) {
  const [before] = decodeCursor(cursor, ['string']) ?? [];
  return inSnapshot(context.db, async (db) => {
    const inbox = db.selectFrom('notifications').where(visibleTo(caller.user.id));
    const rows = await inbox
      .selectAll()
      .$if(Boolean(before), (query) => query.where('id', '<', before))
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute();
    const { unread } = await inbox
      .select(({ fn }) => fn.countAll().as('unread'))
      .where('readAt', 'is', null)
      .executeTakeFirst();
    const { items, nextCursor } = pageOf(rows, limit, (row) => [row.id]);
    return {
      items: items.map((row) => present(row, caller)),
      nextCursor,
      unreadCount: Number(unread),
    };
  });
}

export async function markRead({ db, clock }, caller, id) {
  const row = await db
    .updateTable('notifications')
    .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(clock.instant())) }))
    .where(visibleTo(caller.user.id))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound();
  return present(row, caller);
}

/** `upTo` is the newest id that the user has seen: whatever came later stays unread. */
export async function markAllRead({ db, clock }, caller, upTo) {
  await db
    .updateTable('notifications')
    .set({ readAt: clock.instant() })
    .where(visibleTo(caller.user.id))
    .where('readAt', 'is', null)
    .$if(Boolean(upTo), (query) => query.where('id', '<=', upTo))
    .execute();
}

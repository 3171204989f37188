import { insertAll } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

/**
 * Stores a notice for each of `userIds`. Pass a transaction's context, and it stands or falls with
 * its cause.
 *
 * - `message`: a translation key with `title` and `body` beneath it, worded when it is read.
 * - `values`: its placeholders. One named `date` (YYYY-MM-DD) is written in the reader's language.
 * - `targetType`, `targetId`: what a tap opens.
 * - `workspaceId`: the notice shows only while its reader is a member there.
 * - `onceKey`: a user gets at most one notice with this key, from however many servers.
 */
export function notifyUsers({ db, clock }, userIds, notice) {
  const { message, values = {}, targetType, targetId, workspaceId, onceKey } = notice;
  // One order for every writer, so that two servers cannot deadlock on the unique index.
  const rows = userIds.toSorted().map((userId) => ({
    id: newId(),
    userId,
    workspaceId: workspaceId ?? null,
    message,
    messageValues: JSON.stringify(values),
    targetType,
    targetId: targetId ?? null,
    onceKey: onceKey ?? null,
    createdAt: clock.instant(),
  }));
  return insertAll(db, 'notifications', rows, (query) =>
    query.onConflict((conflict) => conflict.columns(['onceKey', 'userId']).doNothing()),
  );
}

/** Stores a notice for every member of `notice.workspaceId`. */
export async function notifyMembers(context, notice) {
  const members = await context.db
    .selectFrom('memberships')
    .select('userId')
    .where('workspaceId', '=', notice.workspaceId)
    .execute();
  const userIds = members.map(({ userId }) => userId);
  await notifyUsers(context, userIds, notice);
}

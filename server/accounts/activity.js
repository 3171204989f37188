import { newId } from '../platform/ids.js';
import { decodeCursor, pageOf } from '../platform/paging.js';

/**
 * Notes who changed what. `by` is the user, or nothing for a command or a key. `email` is the person
 * whom it concerns; it has a column of its own so that it can be erased. The rest is detail.
 */
export const noteActivity = ({ db, clock }, { workspaceId, by, kind, email = null, ...detail }) =>
  db
    .insertInto('activity')
    .values({
      id: newId(),
      workspaceId,
      authorId: by?.id ?? null,
      kind,
      email,
      detail: JSON.stringify(detail),
      at: clock.instant(),
    })
    .execute();

/** A workspace's activity, newest first. */
export async function listActivity({ db }, workspaceId, { cursor, limit }) {
  const [before] = decodeCursor(cursor, ['string']) ?? [];
  const rows = await db
    .selectFrom('activity')
    .leftJoin('users', 'users.id', 'authorId')
    .selectAll('activity')
    .select(['displayName as authorName', 'deletedAt as authorDeletedAt'])
    .where('workspaceId', '=', workspaceId)
    .$if(Boolean(before), (query) => query.where('activity.id', '<', before))
    .orderBy('activity.id', 'desc')
    .limit(limit + 1)
    .execute();
  const entries = rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) }));
  return pageOf(entries, limit, ({ id }) => [id]);
}

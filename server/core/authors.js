import { selectAll } from '../platform/db/helpers.js';
import { nullable, object, text } from '../platform/schemas.js';

export const authorSchema = nullable(object({ id: text, name: text, email: text }));

/** Rows with their `authorId` as `createdBy`, which is null once the account has been deleted. */
export async function withAuthors(db, rows) {
  const ids = new Set(rows.map(({ authorId }) => authorId).filter(Boolean));
  const users = await selectAll(ids, (some) =>
    db
      .selectFrom('users')
      .select(['id', 'displayName as name', 'email'])
      .where('id', 'in', some)
      .where('deletedAt', 'is', null),
  );
  const byId = new Map(users.map((user) => [user.id, user]));
  return rows.map(({ authorId, ...row }) => ({ ...row, createdBy: byId.get(authorId) ?? null }));
}

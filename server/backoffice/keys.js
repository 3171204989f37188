import { createWorkspace, requireWorkspace } from '../core/workspaces.js';
import { InputError } from '../platform/errors.js';
import { hashSecret, newId, newSecret } from '../platform/ids.js';

/** A key for one workspace or, with null, an operator's key. Only its hash is kept. */
export async function createKey({ db, clock }, workspaceId) {
  if (workspaceId !== null) await requireWorkspace(db, workspaceId);
  const [id, key] = [newId(), `ptk_${newSecret()}`];
  await db
    .insertInto('backOfficeKeys')
    .values({ id, workspaceId, secretHash: hashSecret(key), createdAt: clock.instant() })
    .execute();
  return { id, key };
}

export const createWorkspaceWithKey = (context, name) =>
  context.db.transaction().execute(async (db) => {
    const { id } = await createWorkspace({ ...context, db }, name);
    const { key } = await createKey({ ...context, db }, id);
    return { id, key };
  });

export const findLiveKey = ({ db }, key) =>
  db
    .selectFrom('backOfficeKeys')
    .select('workspaceId')
    .where('secretHash', '=', hashSecret(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();

export const listKeys = ({ db }) =>
  db
    .selectFrom('backOfficeKeys')
    .select(['id', 'workspaceId', 'createdAt', 'revokedAt'])
    .orderBy('createdAt')
    .execute();

export async function revokeKey({ db, clock }, id) {
  const revoked = await db
    .updateTable('backOfficeKeys')
    .set(({ fn, val }) => ({ revokedAt: fn.coalesce('revokedAt', val(clock.instant())) }))
    .where('id', '=', id)
    .returning(['id', 'revokedAt'])
    .executeTakeFirst();
  if (!revoked) {
    throw new InputError('No key has that id. "packaging-tracker key list" shows the ids.');
  }
  return revoked;
}

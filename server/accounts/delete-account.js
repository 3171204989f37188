import { changePortfolio } from '../core/change.js';
import { NOBODY } from '../core/erase-name.js';
import { allWorkspaces, workspacesOf } from '../core/workspaces.js';
import { knownMigrations } from '../platform/db/migrate.js';
import { tablesWithColumn } from '../platform/db/schema.js';
import { newSecret } from '../platform/ids.js';
import { endLinks } from './links.js';
import { isLastAdmin, lastAdmin, membersOf, setRole } from './memberships.js';
import { hashPassword } from './passwords.js';
import { endSessionsOf } from './sessions.js';

/** The operator can give an empty workspace a new admin later. Its last member cannot. */
async function refuseIfNeeded(db, workspace, userId, byOperator) {
  const members = await membersOf(db, workspace.id);
  if (isLastAdmin(members, userId) && !(byOperator && members.length === 1))
    throw lastAdmin(workspace);
}

async function eraseAccount(context, { id, email }) {
  const personalTables = await tablesWithColumn(await knownMigrations(), 'userId');
  const nobody = {
    email: `${id}@deleted.invalid`,
    displayName: NOBODY,
    passwordHash: await hashPassword(newSecret()),
    deletedAt: context.clock.instant(),
  };
  await endSessionsOf(context, id);
  await context.db.transaction().execute(async (trx) => {
    for (const table of personalTables.toReversed())
      await trx.deleteFrom(table).where('userId', '=', id).execute();
    await endLinks(trx, { email });
    await trx.updateTable('activity').set({ email: null }).where('email', '=', email).execute();
    await trx.updateTable('users').set(nobody).where('id', '=', id).execute();
  });
}

/**
 * Erases an account and all that is the person's own. What they did in a workspace stays, without
 * their name and address. The account goes last, so an attempt that is cut short can be repeated.
 */
export async function deleteAccount(context, { id, email, displayName }, { byOperator } = {}) {
  const user = { id, email, displayName };
  for (const workspace of await workspacesOf(context.db, id))
    await refuseIfNeeded(context.db, workspace, id, byOperator);
  // Their name may also stand in workspaces that they left long ago.
  for (const workspace of await allWorkspaces(context.db)) {
    await changePortfolio(context, workspace.id, async (change) => {
      await refuseIfNeeded(change.trx, workspace, id, byOperator);
      await setRole(change, user, null, byOperator ? undefined : user);
      for (const accountErased of context.hooks.accountErased) await accountErased(change, user);
    });
  }
  await eraseAccount(context, user);
  return { id };
}

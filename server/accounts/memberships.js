import { may, ROLES } from '@packaging-tracker/rules/roles';
import { changePortfolio } from '../core/change.js';
import { forbidden, InputError, notFound } from '../platform/errors.js';
import { noteActivity } from './activity.js';
import { endLinks } from './links.js';
import { conflict } from './refusals.js';

export function checkRole(role) {
  if (!ROLES.includes(role)) throw new InputError(`The role must be one of ${ROLES.join(', ')}.`);
}

export const membersOf = (db, workspaceId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'email', 'displayName', 'role'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('email')
    .execute();

export const isLastAdmin = (members, userId) =>
  members.some(({ id, role }) => id === userId && role === 'admin') &&
  members.filter(({ role }) => role === 'admin').length === 1;

export const lastAdmin = ({ name }) => conflict('last_admin', { workspace: name });

/**
 * The one way to change a membership: gives `user` this `role`, or removes them if it is null.
 * `by` is the user who does it, if any. Gives the role that they had, or null.
 */
export async function setRole(change, { id, email, displayName }, role, by) {
  const { trx, workspaceId, context } = change;
  const key = { userId: id, workspaceId };
  const [earlier] = await trx
    .deleteFrom('memberships')
    .where((is) => is.and(key))
    .returning('role')
    .execute();
  const before = earlier?.role ?? null;
  if (role)
    await trx
      .insertInto('memberships')
      .values({ ...key, role })
      .execute();
  if (before === role) return before;

  const kind = role ? (before ? 'roleChanged' : 'joined') : 'removed';
  await noteActivity(context, { workspaceId, by, kind, email, role });
  // Neither an invitation to them nor one that they could copy may undo this.
  await endLinks(trx, { workspaceId, email });
  if (before === 'admin') await endLinks(trx, { workspaceId, authorId: id });
  if (before && !may(role, 'askSupplier')) {
    for (const memberLeft of context.hooks.memberLeft)
      await memberLeft(change, { id, email, displayName, role: before });
  }
  return before;
}

/** An admin, `by`, changes a member's role, or removes them with null. One admin always stays. */
export function changeMember(context, { workspaceId, userId, role, by }) {
  if (role !== null) checkRole(role);
  return changePortfolio(context, workspaceId, async (change) => {
    const members = await membersOf(change.trx, workspaceId);
    const [member, admin] = [userId, by.id].map((id) => members.find((one) => one.id === id));
    // Asked under the lock, or two admins could remove each other at the same moment.
    if (!may(admin?.role, 'managePeople')) throw forbidden();
    if (!member) throw notFound();
    if (role !== 'admin' && isLastAdmin(members, userId)) throw lastAdmin(change.workspace);
    await setRole(change, member, role, by);
  });
}

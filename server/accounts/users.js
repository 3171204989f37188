import { ROLES } from '@packaging-tracker/rules/roles';
import { string } from 'yup';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { hashPassword } from './passwords.js';
import { requireWorkspace } from './workspaces.js';

export const emailKey = (email) => email.trim().toLowerCase();

export const presentUser = ({ id, email, displayName, locale, biometricsEnabled }) => ({
  id,
  email,
  displayName,
  locale,
  biometricsEnabled: Boolean(biometricsEnabled),
});

export const findUser = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', emailKey(email)).executeTakeFirst();

async function requireUser(db, email) {
  const user = await findUser(db, email);
  if (!user) throw new InputError(`No user has the email ${email}.`);
  return user;
}

/**
 * Adds or changes a membership. `password` counts only for a new user, and may be a function that
 * is asked only then. `keepName` leaves an existing user's name alone.
 */
export async function addMember(
  { db, clock },
  { workspaceId, email, role, name, password, keepName },
) {
  if (!string().required().email().max(254).isValidSync(emailKey(email))) {
    throw new InputError(`"${email}" is not an email address.`);
  }
  if (!ROLES.includes(role)) throw new InputError(`The role must be one of ${ROLES.join(', ')}.`);
  if (name?.length > 200) throw new InputError('A name has at most 200 characters.');
  await requireWorkspace(db, workspaceId);
  const displayName = name?.trim();
  const known = await findUser(db, email);
  const passwordHash =
    !known && (await hashPassword(typeof password === 'function' ? await password() : password));

  return db.transaction().execute(async (trx) => {
    if (!known) {
      await trx
        .insertInto('users')
        .values({
          id: newId(),
          email: emailKey(email),
          displayName: displayName || emailKey(email).split('@')[0],
          passwordHash,
          locale: 'en',
          biometricsEnabled: 0,
          createdAt: clock.instant(),
        })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .execute();
    } else if (displayName && !keepName) {
      await trx.updateTable('users').set({ displayName }).where('id', '=', known.id).execute();
    }
    const { id } = await findUser(trx, email);
    await trx
      .insertInto('memberships')
      .values({ userId: id, workspaceId, role })
      .onConflict((conflict) => conflict.columns(['userId', 'workspaceId']).doUpdateSet({ role }))
      .execute();
    return { id };
  });
}

/** Gives whether there was such a member. Each request checks membership, so it holds at once. */
export async function removeMember({ db }, { workspaceId, email }) {
  const removed = await db
    .deleteFrom('memberships')
    .where('workspaceId', '=', workspaceId)
    .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', emailKey(email)))
    .returning('userId')
    .execute();
  return removed.length > 0;
}

export async function listMembers({ db }, workspaceId) {
  await requireWorkspace(db, workspaceId);
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'email', 'displayName', 'role'])
    .where('workspaceId', '=', workspaceId)
    .orderBy('email')
    .execute();
}

/** Sets a new password, and signs the user out on every device. */
export async function resetPassword({ db }, email, askPassword) {
  const { id } = await requireUser(db, email);
  const passwordHash = await hashPassword(await askPassword());
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await trx.deleteFrom('sessions').where('userId', '=', id).execute();
  });
  return { id };
}

export async function updatePreferences({ db }, user, changes) {
  const { locale, biometricsEnabled } = { ...user, ...changes };
  const values = { locale, biometricsEnabled: Number(biometricsEnabled) };
  await db.updateTable('users').set(values).where('id', '=', user.id).execute();
  return presentUser({ ...user, ...values });
}

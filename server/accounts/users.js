import { ROLES } from '@packaging-tracker/rules/roles';
import { isEmailAddress } from '../platform/email-address.js';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { forgetUses, spend } from '../platform/rate-limit.js';
import { checkPassword, hashPassword } from './passwords.js';
import { changePortfolio } from '../core/change.js';
import { requireWorkspace, workspacesOf } from '../core/workspaces.js';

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

const given = (password) => (typeof password === 'function' ? password() : password);

function checkMember({ email, role, name }) {
  if (!isEmailAddress(emailKey(email))) {
    throw new InputError(`"${email}" is not an email address.`);
  }
  if (!ROLES.includes(role)) throw new InputError(`The role must be one of ${ROLES.join(', ')}.`);
  if (name?.length > 200) throw new InputError('A name has at most 200 characters.');
}

/**
 * Emails are not verified, so an account belongs to whoever chose its password. One that another
 * workspace's key made joins only with that password, or when the caller vouches for it.
 */
async function refuseStranger(context, user, { workspaceId, password, existingAccount }) {
  const isOfAnother = user.createdByWorkspaceId && user.createdByWorkspaceId !== workspaceId;
  if (typeof password !== 'string' && (existingAccount || !isOfAnother)) return;
  if ((await workspacesOf(context.db, user.id)).some(({ id }) => id === workspaceId)) return;
  const offered = await given(password);
  if (offered) {
    const guesses = { key: `join ${workspaceId} ${user.id}`, most: 10, windowMs: 15 * 60_000 };
    await spend(context, guesses);
    if (await checkPassword(user.passwordHash, offered)) return forgetUses(context, guesses);
  }
  throw new InputError(`${user.email} has an account whose password someone else chose.`, {
    status: 409,
    code: 'account_exists',
  });
}

async function newUser({ clock }, { workspaceId, email, name, password, byKey }) {
  return {
    id: newId(),
    email: emailKey(email),
    displayName: name?.trim() || emailKey(email).split('@')[0],
    passwordHash: await hashPassword(password),
    locale: 'en',
    biometricsEnabled: 0,
    createdByWorkspaceId: byKey ? workspaceId : null,
    createdAt: clock.instant(),
  };
}

const grantRole = (db, userId, { workspaceId, role }) =>
  db
    .insertInto('memberships')
    .values({ userId, workspaceId, role })
    .onConflict((conflict) => conflict.columns(['userId', 'workspaceId']).doUpdateSet({ role }))
    .execute();

async function addNew(context, member) {
  const user = await newUser(context, member);
  const isFirst = await context.db.transaction().execute(async (trx) => {
    const inserted = await trx
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) await grantRole(trx, user.id, member);
    return inserted;
  });
  // Someone else may have registered the email meanwhile.
  return isFirst ? { id: user.id, isNewUser: true } : addMember(context, member);
}

/**
 * Adds or changes a membership: `{ workspaceId, email, role, name, password, existingAccount }`.
 * `password` may be a function, which is asked only when one is needed. `byKey` says that the
 * workspace's own key is asking, which may not rename an existing user.
 */
export async function addMember(context, member) {
  const { db } = context;
  checkMember(member);
  await requireWorkspace(db, member.workspaceId);
  const user = await findUser(db, member.email);
  if (!user) return addNew(context, { ...member, password: await given(member.password) });

  await refuseStranger(context, user, member);
  const displayName = !member.byKey && member.name?.trim();
  await db.transaction().execute(async (trx) => {
    if (displayName)
      await trx.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
    await grantRole(trx, user.id, member);
  });
  return { id: user.id, isNewUser: false };
}

/** Gives whether there was such a member. Each request checks membership, so it holds at once. */
export async function removeMember(context, { workspaceId, email }) {
  const user = await findUser(context.db, email);
  if (!user) return false;
  return changePortfolio(context, workspaceId, async (change) => {
    const removed = await change.trx
      .deleteFrom('memberships')
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', user.id)
      .returning('userId')
      .executeTakeFirst();
    if (removed) for (const left of context.hooks.memberLeft) await left(change, presentUser(user));
    return Boolean(removed);
  });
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
    await trx
      .updateTable('users')
      .set({ passwordHash, createdByWorkspaceId: null })
      .where('id', '=', id)
      .execute();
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

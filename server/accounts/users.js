import { changePortfolio } from '../core/change.js';
import { requireWorkspace, workspacesOf } from '../core/workspaces.js';
import { isEmailAddress } from '../platform/email-address.js';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { forgetUses, spend } from '../platform/rate-limit.js';
import { endLinks } from './links.js';
import { checkRole, membersOf, setRole } from './memberships.js';
import { checkPassword, hashPassword } from './passwords.js';
import { badValue } from './refusals.js';
import { endSessionsOf } from './sessions.js';

export const LONGEST_NAME = 200;

export const emailKey = (email) => email.trim().toLowerCase();

export const presentUser = ({ id, email, displayName, locale, biometricsEnabled }) => ({
  id,
  email,
  displayName,
  locale,
  biometricsEnabled: Boolean(biometricsEnabled),
});

export const findUser = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', emailKey(email))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

export async function requireUser(db, email) {
  const user = await findUser(db, email);
  if (!user) throw new InputError(`No user has the email ${email}.`);
  return user;
}

const given = (password) => (typeof password === 'function' ? password() : password);

export function checkEmail(email) {
  if (!isEmailAddress(emailKey(email))) throw badValue('not_an_email', { email });
}

function checkName(name) {
  if (name?.length > LONGEST_NAME) throw badValue('name_length', { most: LONGEST_NAME });
}

/**
 * Until a mailed link proves its address, an account belongs to whoever chose its password. One that
 * another workspace made, by its key or a copied invitation, joins only with that password, or when
 * the caller vouches for it.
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

/** The row of a new account. `createdByWorkspaceId` names a workspace that could know its password. */
export async function newUser({ clock }, { email, name, password, locale, createdByWorkspaceId }) {
  checkEmail(email);
  checkName(name);
  return {
    id: newId(),
    email: emailKey(email),
    displayName: name?.trim() || emailKey(email).split('@')[0],
    passwordHash: await hashPassword(password),
    locale: locale ?? 'en',
    biometricsEnabled: 0,
    createdByWorkspaceId: createdByWorkspaceId ?? null,
    createdAt: clock.instant(),
  };
}

/** Gives false if someone else has registered the email meanwhile. */
export const storeUser = async (db, user) =>
  Boolean(
    await db
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst(),
  );

async function addNew(context, member) {
  const { workspaceId, email, name, password, role, byKey } = member;
  const createdByWorkspaceId = byKey ? workspaceId : null;
  const user = await newUser(context, { email, name, password, createdByWorkspaceId });
  const isFirst = await changePortfolio(context, workspaceId, async (change) => {
    const stored = await storeUser(change.trx, user);
    if (stored) await setRole(change, user, role);
    return stored;
  });
  return isFirst ? { id: user.id, isNewUser: true } : addMember(context, member);
}

export async function rename({ db }, { id }, name) {
  checkName(name);
  const displayName = name?.trim();
  if (displayName)
    await db.updateTable('users').set({ displayName }).where('id', '=', id).execute();
}

/**
 * Adds or changes a membership: `{ workspaceId, email, role, name, password, existingAccount }`.
 * `password` may be a function, which is asked only when one is needed. `byKey` says that the
 * workspace's own key is asking, which may not rename an existing user.
 */
export async function addMember(context, member) {
  const { db } = context;
  checkEmail(member.email);
  checkRole(member.role);
  checkName(member.name);
  await requireWorkspace(db, member.workspaceId);
  const user = await findUser(db, member.email);
  if (!user) return addNew(context, { ...member, password: await given(member.password) });

  await refuseStranger(context, user, member);
  await changePortfolio(context, member.workspaceId, async (change) => {
    if (!member.byKey) await rename(change.context, user, member.name);
    await setRole(change, user, member.role);
  });
  return { id: user.id, isNewUser: false };
}

/** Gives whether there was such a member. Each request checks membership, so it holds at once. */
export async function removeMember(context, { workspaceId, email }) {
  const user = await findUser(context.db, email);
  if (!user) return false;
  return Boolean(
    await changePortfolio(context, workspaceId, (change) => setRole(change, user, null)),
  );
}

export async function listMembers({ db }, workspaceId) {
  await requireWorkspace(db, workspaceId);
  return membersOf(db, workspaceId);
}

/** Stores `values`, which hold a new `passwordHash`, and ends whatever the old password opened. */
export async function replacePassword(context, { id, email }, values, { keepSessionId } = {}) {
  await context.db.updateTable('users').set(values).where('id', '=', id).execute();
  await endLinks(context.db, { purpose: 'reset', email });
  await endSessionsOf(context, id, keepSessionId);
}

/** The operator sets a new password, which signs the user out on every device. */
export async function resetPassword(context, email, askPassword) {
  const user = await requireUser(context.db, email);
  const passwordHash = await hashPassword(await askPassword());
  await context.db
    .transaction()
    .execute((db) =>
      replacePassword({ ...context, db }, user, { passwordHash, createdByWorkspaceId: null }),
    );
  return { id: user.id };
}

export async function updatePreferences({ db }, user, changes) {
  const { locale, biometricsEnabled } = { ...user, ...changes };
  const values = { locale, biometricsEnabled: Number(biometricsEnabled) };
  await db.updateTable('users').set(values).where('id', '=', user.id).execute();
  return presentUser({ ...user, ...values });
}

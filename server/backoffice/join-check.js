import { checkPassword } from '../accounts/passwords.js';
import { workspacesOf } from '../accounts/workspaces.js';
import { InputError } from '../platform/errors.js';
import { forgetUses, spend } from '../platform/rate-limit.js';

/**
 * A caller that sends a password believes it is making the account. If another workspace made one
 * for that email first, adding it would let in whoever chose its password.
 */
export async function refuseStrangersAccount(context, user, { workspaceId, password }) {
  if (password === undefined) return;
  if ((await workspacesOf(context.db, user.id)).some(({ id }) => id === workspaceId)) return;
  const guesses = { key: `join ${workspaceId} ${user.id}`, most: 10, windowMs: 15 * 60_000 };
  await spend(context, guesses);
  if (!(await checkPassword(user.passwordHash, password))) {
    const message = `${user.email} has an account already, with another password. If it is this person's, send no password to add it.`;
    throw Object.assign(new InputError(message), { status: 409, code: 'account_exists' });
  }
  await forgetUses(context, guesses);
}

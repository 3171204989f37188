import { sessionsDb } from '../platform/db/sessions-file.js';
import { Refusal } from '../platform/errors.js';
import { countUse, forgetUses, refuseIfSpent } from '../platform/rate-limit.js';
import { checkPassword } from './passwords.js';
import { startSession } from './sessions.js';
import { emailKey, findUser, presentUser } from './users.js';

const windowMs = 15 * 60_000;

// Only failures count, and the tight limit is on one account from one address: colleagues behind a
// shared address carry on, and a stranger elsewhere cannot cheaply lock an account.
const failureLimits = (email, address) => [
  { key: `sign-in ${email} ${address}`, most: 10, windowMs },
  { key: `sign-in ${email}`, most: 100, windowMs },
  { key: `sign-in from ${address}`, most: 1000, windowMs },
];

/** Failures are counted beside the sessions, so that a sign-in never waits for an import. */
const counterOf = (context) => ({ clock: context.clock, db: sessionsDb(context) });

/** The user's row, if this is their password. Every place that asks for one shares these limits. */
export async function authenticate(context, { email, password }, address) {
  const limits = failureLimits(emailKey(email), address);
  const counter = counterOf(context);
  await refuseIfSpent(counter, limits);
  const user = await findUser(context.db, email);
  const matches = await checkPassword(user?.passwordHash, password);
  // Again, or a burst of guesses would all pass the first check together.
  await refuseIfSpent(counter, limits);
  if (!matches) {
    await counter.db.transaction().execute(async (db) => {
      for (const limit of limits) await countUse({ ...counter, db }, limit);
    });
    throw new Refusal(401, 'accounts:errors.wrong_credentials');
  }
  await forgetUses(counter, limits[0]);
  return user;
}

/** The account has a new password, so earlier guesses from its owner's address no longer count. */
export async function forgetFailures(context, email, address) {
  for (const limit of failureLimits(email, address).slice(0, 2))
    await forgetUses(counterOf(context), limit);
}

export async function signIn(context, { deviceId, deviceName, ...credentials }, address) {
  const user = await authenticate(context, credentials, address);
  const tokens = await startSession(context, user.id, deviceId, deviceName);
  return { ...tokens, user: presentUser(user) };
}

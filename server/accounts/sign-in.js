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

export async function signIn(context, { email, password, deviceId }, address) {
  const limits = failureLimits(emailKey(email), address);
  await refuseIfSpent(context, limits);
  const user = await findUser(context.db, email);
  const matches = await checkPassword(user?.passwordHash, password);
  // Again, or a burst of guesses would all pass the first check together.
  await refuseIfSpent(context, limits);
  if (!matches) {
    await context.db.transaction().execute(async (db) => {
      for (const limit of limits) await countUse({ ...context, db }, limit);
    });
    throw new Refusal(401, 'accounts:errors.wrong_credentials');
  }
  await forgetUses(context, limits[0]);
  return { ...(await startSession(context, user.id, deviceId)), user: presentUser(user) };
}

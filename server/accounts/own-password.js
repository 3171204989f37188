import { queueMail, sendSoon } from '../mail/outbox.js';
import { spend } from '../platform/rate-limit.js';
import { resetLetter } from './letters.js';
import { linkEnded, newLink, requireLink, spendLink, storeLink } from './links.js';
import { hashPassword } from './passwords.js';
import { authenticate, forgetFailures } from './sign-in.js';
import { checkEmail, emailKey, findUser, replacePassword } from './users.js';

const windowMs = 3_600_000;

const mailLimits = (email, address) => [
  { key: `reset ${email}`, most: 5, windowMs },
  { key: `reset from ${address}`, most: 50, windowMs },
];

const inTransaction = (context, work) =>
  context.db.transaction().execute((db) => work({ ...context, db }));

/**
 * Mails a reset link if the address has an account. Either way it counts the same limits, writes the
 * same letter and commits once, so that neither the reply nor its time tells which.
 */
export async function askForReset(context, { language, ...given }, address) {
  checkEmail(given.email);
  const email = emailKey(given.email);
  const { url, row } = newLink(context, 'reset');
  const letter = { to: email, ...resetLetter({ language, url }) };
  await inTransaction(context, async (inner) => {
    for (const limit of mailLimits(email, address)) await spend(inner, limit);
    if (await findUser(inner.db, email))
      await storeLink(inner.db, {
        ...row,
        email,
        mailId: await queueMail(inner, letter, { urgent: true }),
      });
  });
  sendSoon(context);
}

/** Sets the password of a reset link's account, and signs out every device. Gives the user. */
export async function finishReset(context, token, password, address) {
  await requireLink(context, 'reset', token);
  const passwordHash = await hashPassword(password);
  return inTransaction(context, async (inner) => {
    const { email } = await spendLink(inner, 'reset', token);
    const user = await findUser(inner.db, email);
    if (!user) throw linkEnded();
    await replacePassword(inner, user, { passwordHash, createdByWorkspaceId: null });
    await forgetFailures(inner, email, address);
    return user;
  });
}

/** Changes a password, given the present one. Only the session that asks stays signed in. */
export async function changePassword(
  context,
  { email, password, newPassword, sessionId },
  address,
) {
  const user = await authenticate(context, { email, password }, address);
  const passwordHash = await hashPassword(newPassword);
  await inTransaction(context, (inner) =>
    replacePassword(inner, user, { passwordHash }, { keepSessionId: sessionId }),
  );
}

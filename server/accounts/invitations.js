import { changePortfolio } from '../core/change.js';
import { requireWorkspace } from '../core/workspaces.js';
import { discardMail, queueMail, sendSoon } from '../mail/outbox.js';
import { notFound } from '../platform/errors.js';
import { spend } from '../platform/rate-limit.js';
import { noteActivity } from './activity.js';
import { invitationLetter } from './letters.js';
import { endLinks, newLink, requireLink, spendLink, storeLink } from './links.js';
import { checkRole, membersOf, setRole } from './memberships.js';
import { conflict } from './refusals.js';
import { authenticate } from './sign-in.js';
import { checkEmail, emailKey, findUser, newUser, storeUser } from './users.js';

const HOUR_MS = 3_600_000;

const mailLimits = ({ workspaceId, email, by }) => [
  { key: `invite ${workspaceId} ${email}`, most: 5, windowMs: HOUR_MS },
  { key: `invite by ${by?.id ?? workspaceId}`, most: 200, windowMs: 24 * HOUR_MS },
];

async function endInvitations(context, values) {
  const ended = await endLinks(context.db, { purpose: 'invitation', ...values });
  for (const { id } of ended) await discardMail(context, id);
  return ended;
}

/**
 * Invites `email` to a workspace, in place of any earlier invitation. `by` is the admin, if it is
 * not the operator. Gives `{ id, expiresAt, url }`. The `url` is null when the link was mailed, since
 * it then proves who holds the address.
 */
export async function invite(context, { workspaceId, role, by, language = 'en', ...given }) {
  checkEmail(given.email);
  checkRole(role);
  const email = emailKey(given.email);
  const { url, row } = newLink(context, 'invitation');
  const { id, expiresAt } = row;
  const isMailed = Boolean(context.config.smtpUrl);
  await changePortfolio(context, workspaceId, async ({ context: locked, trx, workspace }) => {
    if ((await membersOf(trx, workspaceId)).some((member) => member.email === email))
      throw conflict('already_member', { email });
    for (const limit of mailLimits({ workspaceId, email, by })) await spend(locked, limit);
    await endInvitations(locked, { workspaceId, email });
    const letter = invitationLetter({ language, workspace, by, role, url, expiresAt });
    const mailId = isMailed
      ? await queueMail(locked, { to: email, ...letter }, { topic: id, workspaceId, urgent: true })
      : null;
    await storeLink(trx, { ...row, email, workspaceId, role, authorId: by?.id ?? null, mailId });
    await noteActivity(locked, { workspaceId, by, kind: 'invited', email, role });
  });
  sendSoon(context);
  return { id, expiresAt, url: isMailed ? null : url };
}

/** The invitations that nobody has taken up, each with its mail's `status`. */
export const listInvitations = ({ db }, workspaceId) =>
  db
    .selectFrom('accountLinks')
    .leftJoin('mails', 'mails.id', 'mailId')
    .select(['accountLinks.id', 'email', 'role', 'expiresAt', 'status'])
    .where('accountLinks.workspaceId', '=', workspaceId)
    .orderBy('email')
    .execute();

export const cancelInvitation = (context, { workspaceId, id, by }) =>
  changePortfolio(context, workspaceId, async (change) => {
    const [ended] = await endInvitations(change.context, { workspaceId, id });
    if (!ended) throw notFound();
    await noteActivity(change.context, { workspaceId, by, kind: 'uninvited', email: ended.email });
  });

/** What an invitation's page shows. */
export async function readInvitation(context, token) {
  const link = await requireLink(context, 'invitation', token);
  return {
    ...link,
    workspace: await requireWorkspace(context.db, link.workspaceId),
    hasAccount: Boolean(await findUser(context.db, link.email)),
  };
}

/**
 * Joins the workspace, and gives `{ user, workspaceId }`. An account that exists is opened only by
 * its own password: an admin may hold the link.
 */
export async function acceptInvitation(context, token, { name, password, locale }, address) {
  const { email, workspaceId, hasAccount, mailId } = await readInvitation(context, token);
  const createdByWorkspaceId = mailId ? null : workspaceId;
  const user = hasAccount
    ? await authenticate(context, { email, password }, address)
    : await newUser(context, { email, name, password, locale, createdByWorkspaceId });
  await changePortfolio(context, workspaceId, async (change) => {
    const { role } = await spendLink(change.context, 'invitation', token);
    if (!hasAccount && !(await storeUser(change.trx, user)))
      throw conflict('account_made', { email });
    await setRole(change, user, role, user);
  });
  return { user, workspaceId };
}

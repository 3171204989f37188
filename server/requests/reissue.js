// A request goes out again: on a member's word, to a corrected address, or under a new link.
import { isOpen } from '@packaging-tracker/rules/requests/states';
import { may } from '@packaging-tracker/rules/roles';
import { membersOf } from '../accounts/memberships.js';
import { changePortfolio } from '../core/change.js';
import { doneBy } from '../core/people.js';
import { discardMail, reviseMail, sendSoon } from '../mail/outbox.js';
import { selectAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { inTurns } from './in-turns.js';
import { requestLetter } from './letters.js';
import {
  findLink,
  invitationOf,
  mailSupplier,
  newToken,
  reminderTopic,
  tellAuthor,
  updateLink,
} from './links.js';
import { findRequest, requestsOfLink, saveRequests, withEvent } from './rows.js';
import { languageOf, refusal } from './send.js';
import { wordingFor } from './wording.js';

const RESENDS_A_DAY = 3;
const DAY_MS = 86_400_000;
// The latest due date, and the 30 days for a late answer after it.
const LINK_LIFE_MS = 121 * DAY_MS;

const openOf = async ({ trx }, link) =>
  (await requestsOfLink(trx, link.id)).filter(({ state }) => isOpen(state));

async function note(change, link, requests, kind, detail) {
  for await (const some of inTurns(requests))
    await saveRequests(
      change,
      link,
      some.map((request) => withEvent(request, kind, change.now, detail)),
    );
}

async function mailAgain({ context, trx }, link, open, { isNewLink }) {
  // Only the latest mail follows what becomes of the requests.
  await reviseMail(context, link.mailId, () => null);
  const letter = requestLetter(wordingFor(link), open, {
    ...invitationOf(context, link),
    isNewLink,
  });
  await updateLink(trx, link, { mailId: await mailSupplier(context, link, letter), mailDue: null });
}

/** Mails all that is open in a request's link again, with the same link and date. */
export async function resendRequest(context, { workspace, user }, id) {
  await changePortfolio(context, workspace.id, async (change) => {
    const request = await findRequest(change.trx, id);
    if (request?.workspaceId !== workspace.id) throw notFound();
    if (!isOpen(request.state)) throw refusal(409, 'not_open');
    const dayAgo = context.clock.instant(-DAY_MS);
    const lately = request.timeline.filter(({ kind, at }) => kind === 'resent' && at > dayAgo);
    if (lately.length >= RESENDS_A_DAY) {
      const retryAfter = Math.ceil((Date.parse(lately[0].at) - Date.parse(dayAgo)) / 1000);
      throw refusal(429, 'resent_too_often', { values: { most: RESENDS_A_DAY }, retryAfter });
    }
    const link = await findLink(change.trx, 'id', request.linkId);
    const open = await openOf(change, link);
    await mailAgain(change, link, open, { isNewLink: link.mailDue === 'newLink' });
    await note(change, link, open, 'resent', doneBy(user));
  });
  sendSoon(context);
}

const liveLinks = ({ trx, workspaceId, context }) =>
  trx
    .selectFrom('answerLinks')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('sentAt', '>', context.clock.instant(-LINK_LIFE_MS));

/**
 * Ends a link's address, and takes back the mail with it that has not left. A command does not know
 * the server's address, so a server writes the new mail.
 */
async function replaceLink(change, link, values) {
  await reviseMail(change.context, link.mailId, () => null);
  await discardMail(change.context, reminderTopic(link));
  await updateLink(change.trx, link, { ...values, token: newToken() });
  change.context.jobs.nudge(REISSUE_JOB);
}

/** Open requests go to these suppliers' new addresses, and the links at the old ones end. */
export async function followNewContacts(change, suppliers) {
  const byId = new Map(
    suppliers.filter(({ contactEmail }) => contactEmail).map((one) => [one.id, one]),
  );
  for (const link of await selectAll(byId.keys(), (ids) =>
    liveLinks(change).where('supplierId', 'in', ids),
  )) {
    const supplier = byId.get(link.supplierId);
    const { contactEmail } = supplier;
    const open = await openOf(change, link);
    if (open.length > 0) await updateLink(change.trx, link, { language: languageOf(supplier) });
    if (link.contactEmail.toLowerCase() === contactEmail.toLowerCase()) continue;
    await replaceLink(change, link, open.length > 0 && { contactEmail, mailDue: 'newAddress' });
    await note(change, link, open, 'redirected', { email: contactEmail });
  }
}

/** An admin takes over a leaver's requests, and every link that the leaver could see is replaced. */
export async function handOverRequests(change, leaver) {
  const { trx, workspaceId } = change;
  const members = await membersOf(trx, workspaceId);
  const heir =
    members.find(({ role }) => role === 'admin') ??
    members.find(({ role }) => may(role, 'askSupplier'));
  const seen = liveLinks(change).$if(!may(leaver.role, 'seeAnyAnswerLink'), (query) =>
    query.where('authorId', '=', leaver.id),
  );
  const links = await seen.execute();
  if (heir)
    await trx
      .updateTable('answerLinks')
      .set({ authorId: heir.id })
      .where('workspaceId', '=', workspaceId)
      .where('authorId', '=', leaver.id)
      .execute();

  const inherited = [];
  for (const link of links) {
    await replaceLink(change, link, { mailDue: link.mailDue ?? 'newLink' });
    if (!heir || link.authorId !== leaver.id) continue;
    const open = await openOf(change, link);
    await note(change, link, open, 'handedOver', doneBy(heir));
    inherited.push(...open);
  }
  if (inherited.length > 0)
    await tellAuthor(
      change.context,
      await findLink(trx, 'id', inherited[0].linkId),
      'handedOver',
      inherited,
    );
  change.touchWorkspace();
}

export const REISSUE_JOB = 'replaced-links';

/** Writes the mail for each link that was replaced, if anything in it is still open. */
export async function mailReplacedLinks(context) {
  const due = await context.db
    .selectFrom('answerLinks')
    .select(['id', 'workspaceId'])
    .where('mailDue', 'is not', null)
    .execute();
  for (const { id, workspaceId } of due) {
    await changePortfolio(context, workspaceId, async (change) => {
      const link = await findLink(change.trx, 'id', id);
      if (!link.mailDue) return;
      const open = await openOf(change, link);
      if (open.length > 0)
        await mailAgain(change, link, open, { isNewLink: link.mailDue === 'newLink' });
      else await updateLink(change.trx, link, { mailDue: null });
    });
    sendSoon(context);
  }
}

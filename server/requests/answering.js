import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { takesAnswer } from '@packaging-tracker/rules/requests/states';
import { sendSoon } from '../mail/outbox.js';
import { newId } from '../platform/ids.js';
import { changePortfolio } from '../core/change.js';
import { recordArrival } from './answer-evidence.js';
import { filesOfLink, markFilesSent } from './evidence-files.js';
import { flagsOf } from './flags.js';
import { receiptLetter } from './letters.js';
import { findLink, mailSupplier, tellAuthor, updateLink } from './links.js';
import { advance, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { wordingFor } from './wording.js';

export const saveDraft = (db, link, draft) =>
  updateLink(db, link, { draft: JSON.stringify(draft) });

/** A person has started on the form. `requests` are the link's, as last read. */
export async function markOpened(context, link, requests) {
  const opening = (all, now) => all.flatMap((request) => advance(request, 'open', now) ?? []);
  if (opening(requests, context.clock.instant()).length === 0) return;
  await changePortfolio(context, link.workspaceId, async (change) => {
    await saveRequests(
      change,
      link,
      opening(await requestsOfLink(change.trx, link.id), change.now),
    );
  });
}

/** A flagged part leads the notification, since it matters even where its gap has closed. */
async function announceAnswer({ trx, context }, link, answered) {
  for (const request of answered) {
    if ((await flagsOf(trx, request)).length > 0)
      return tellAuthor(context, link, 'flagged', [request]);
  }
  return tellAuthor(context, link, 'answered', answered);
}

/**
 * Stores an answer for each of `answers` (`[{ request, entries }]`) that still takes one, and
 * gives their number. One that was cancelled or answered meanwhile is left as it is.
 */
export async function recordAnswers(
  context,
  link,
  { answers, respondent, comment, validUntil, fileIds, unused },
) {
  const count = await changePortfolio(context, link.workspaceId, async (change) => {
    const { trx, now: answeredAt } = change;
    const current = new Map(
      (await requestsOfLink(trx, link.id)).map((request) => [request.id, request]),
    );
    const taken = answers.filter(({ request }) => takesAnswer(current.get(request.id), answeredAt));
    if (taken.length === 0) return 0;

    const files = (await filesOfLink(trx, link)).filter(({ id }) => fileIds.includes(id));
    const whole = { id: newId(), partCount: taken.length, respondent, comment, validUntil, files };
    const answered = taken.map(({ request, entries }) => ({
      ...advance(current.get(request.id), 'answer', answeredAt, { by: respondent.name }),
      answeredAt,
      answer: { ...whole, entries },
      review: 'pending',
    }));
    await saveRequests(change, link, answered);
    await recordArrival(change, answered);
    await markFilesSent(change, files);
    await saveDraft(trx, link, { texts: { ...unused, ...respondent } });
    recordOnParts(change, link, 'request_answered', answered);
    await announceAnswer(change, link, answered);
    const receipt = receiptLetter(wordingFor(link), {
      answers: taken,
      respondent,
      comment,
      files,
      answeredAt,
    });
    await mailSupplier(change.context, link, receipt, { to: respondent.email });
    return taken.length;
  });
  sendSoon(context);
  return count;
}

/** Tells the author whom the supplier names instead. Gives false once too many were named. */
export const referElsewhere = (context, { id, workspaceId }, contact) =>
  changePortfolio(context, workspaceId, async ({ trx, now, context: inChange }) => {
    const link = await findLink(trx, 'id', id);
    if (link.referrals.some(({ name, email }) => name === contact.name && email === contact.email))
      return true;
    if (link.referrals.length >= REQUEST_LIMITS.referralsPerLink) return false;
    await updateLink(trx, link, {
      referrals: JSON.stringify([...link.referrals, { ...contact, at: now }]),
    });
    const waiting = (await requestsOfLink(trx, id)).filter((request) => takesAnswer(request, now));
    if (waiting.length > 0)
      await tellAuthor(inChange, link, 'referred', waiting, {
        contact: `${contact.name} (${contact.email})`,
      });
    return true;
  });

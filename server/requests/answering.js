import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { takesAnswer } from '@packaging-tracker/rules/requests/states';
import { sendSoon } from '../mail/outbox.js';
import { newId } from '../platform/ids.js';
import { changePortfolio } from '../core/change.js';
import { recordArrival, withMaterials } from './answer-evidence.js';
import { correctionOf, sortAnswers } from './corrections.js';
import { filesOfLink, markFilesSent } from './evidence-files.js';
import { withFlags } from './flags.js';
import { inTurns } from './in-turns.js';
import { receiptLetter } from './letters.js';
import { findLink, mailSupplier, tellAuthor, updateLink } from './links.js';
import { advance, recordOnParts, requestsOfLink, saveRequests } from './rows.js';
import { reviseUnsentMail } from './unsent-mail.js';
import { wordingFor } from './wording.js';

/** Stores a draft in place of the one that `link` was read with. False if that has changed since. */
export async function replaceDraft(db, link, draft) {
  const { numUpdatedRows } = await db
    .updateTable('answerLinks')
    .set({ draft: JSON.stringify(draft) })
    .where('id', '=', link.id)
    .where('draft', link.draft ? '=' : 'is', link.draft)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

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
async function announceAnswer({ trx, context }, link, answered, [plain, flagged]) {
  for await (const { request, flags } of withFlags(trx, answered))
    if (flags.length > 0) return tellAuthor(context, link, flagged, [request]);
  if (answered.length > 0) await tellAuthor(context, link, plain, answered);
}

/** Stores one answer, given `whole` and with its parts as `sortAnswers` sorted them. */
async function storeAnswer(change, link, whole, sorted) {
  const { now: answeredAt } = change;
  const detail = { by: whole.respondent.name };
  const shared = {
    ...whole,
    id: newId(),
    partCount: sorted.answered.length + sorted.corrected.length,
  };
  const withAnswer = (request, more) => ({
    ...request,
    answeredAt,
    answer: { ...shared, ...more },
    review: 'pending',
  });
  const first = sorted.answered.map(({ request, entries }) =>
    withAnswer(advance(request, 'answer', answeredAt, detail), { entries }),
  );
  const corrections = sorted.corrected.map(({ request, entries }) =>
    withAnswer(correctionOf(request, answeredAt, detail), { entries, corrects: request.id }),
  );
  for await (const some of inTurns([...first, ...corrections])) {
    const answered = await withMaterials(change, some);
    await saveRequests(change, link, answered);
    await recordArrival(change, answered);
    recordOnParts(change, link, 'request_answered', answered);
  }
  await markFilesSent(change, whole.files);
  if (first.length > 0) await reviseUnsentMail(change, link);
  await announceAnswer(change, link, first, ['answered', 'flagged']);
  await announceAnswer(change, link, corrections, ['corrected', 'correctedFlagged']);
}

/**
 * Stores an answer for each of `answers` (`[{ request, entries }]`), as a correction where one has
 * come already. Gives the numbers of parts `answered`, `corrected`, `repeated` and `closed`.
 * `nextDraft` starts the form afresh. An answer `enteredBy` a member sends the supplier no receipt.
 */
export async function recordAnswers(context, link, given) {
  const { answers, respondent, comment, validUntil = null, enteredBy, fileIds, nextDraft } = given;
  const sorted = await changePortfolio(context, link.workspaceId, async (change) => {
    const { trx, now } = change;
    const files = (await filesOfLink(trx, link)).filter(({ id }) => fileIds.includes(id));
    const whole = { respondent, comment, validUntil, enteredBy, files };
    const fates = sortAnswers(answers, whole, await requestsOfLink(trx, link.id), now);
    const taken = [...fates.answered, ...fates.corrected];
    if (taken.length === 0) return fates;

    // The link may have been mailed again, or replaced, since the caller read it.
    await storeAnswer(change, await findLink(trx, 'id', link.id), whole, fates);
    if (nextDraft && fates.answered.length > 0)
      await updateLink(trx, link, { draft: JSON.stringify(nextDraft) });
    if (enteredBy) return fates;
    const receipt = receiptLetter(wordingFor(link), { ...whole, answers: taken, answeredAt: now });
    await mailSupplier(change.context, link, receipt, { to: respondent.email, urgent: true });
    return fates;
  });
  sendSoon(context);
  return Object.fromEntries(Object.entries(sorted).map(([fate, { length }]) => [fate, length]));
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

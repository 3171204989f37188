import { closesGap } from '@packaging-tracker/rules/requests/answer';
import { article5Flags } from '@packaging-tracker/rules/requests/article5';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { nextReview } from '@packaging-tracker/rules/requests/states';
import { withdrawDocumentsFrom } from '../documents/withdraw.js';
import { sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { supplyPartFields, withdrawPartFields } from '../core/parts/values.js';
import { fileAcceptedEvidence } from './accepted-evidence.js';
import { describeFlag, flagsOf } from './flags.js';
import { loadSkuCounts, mayTouchFood } from './gaps.js';
import { rejectionLetter } from './letters.js';
import { findLink, mailSupplier, tellAuthor } from './links.js';
import { showRequest } from './present.js';
import {
  findRequest,
  readRequest,
  recordOnParts,
  requestRows,
  requestsOfLink,
  saveRequests,
  withEvent,
} from './rows.js';
import { cleanText } from './text.js';
import { wordingFor } from './wording.js';

/** Makes these entries all that the request supplies. Gives the ids of the SKUs with the part. */
async function supply(change, { id: requestId, partKey }, entries) {
  const skuIds = await withdrawPartFields(change, { partKey, requestId });
  if (entries.length === 0) return skuIds;
  const values = Object.fromEntries(
    entries.filter(closesGap).map(({ field, ...value }) => [field, value]),
  );
  return supplyPartFields(change, { partKey, requestId, values });
}

/** PFAS that passed because no pack touched food go back to review once one may. */
async function reopenForFoodContact(change) {
  const rows = await requestRows(change.trx)
    .where('workspaceId', '=', change.workspaceId)
    .where('nonFoodOnly', '=', 1)
    .execute();
  for (const request of rows.map(readRequest)) {
    if (!(await mayTouchFood(change.trx, request.partKey))) continue;
    await supply(
      change,
      request,
      request.answer.entries.filter(({ field }) => field !== 'pfas'),
    );
    const link = await findLink(change.trx, 'id', request.linkId);
    const reopened = {
      ...request,
      review: nextReview(request.review, 'reopen'),
      nonFoodOnly: null,
    };
    await saveRequests(change, link, [withEvent(reopened, 'reopened', change.now)]);
    await tellAuthor(change.context, link, 'reopened', [request]);
  }
}

/** Carries accepted answers over to SKUs that have just been saved. */
export async function followSavedSkus(change, uses) {
  await fileAcceptedEvidence(change, uses);
  await reopenForFoodContact(change);
}

/** The requests that take this verdict: this one, or every part of the same answer. */
async function chooseForReview(db, request, [verdict, outcome], wholeAnswer) {
  const candidates =
    wholeAnswer && request.answer
      ? (await requestsOfLink(db, request.linkId)).filter(
          ({ answer }) => answer?.id === request.answer.id,
        )
      : [request];
  const chosen = candidates.filter(({ review }) => nextReview(review, verdict));
  if (chosen.length === 0 && !candidates.some(({ review }) => review === outcome))
    throw new Refusal(
      409,
      `requests:errors.${request.review ? 'already_rejected' : 'not_answered'}`,
    );
  return chosen;
}

/**
 * Gives a verdict, to all of the requests or none. Repeating one changes nothing. `apply` acts on
 * one request, and `announce` on them all. Gives the request, and `reviewedCount`.
 */
async function review(context, id, { workspaceId, wholeAnswer }, { verdict, apply, announce }) {
  const found = await findRequest(context.db, id);
  if (!found || (workspaceId && found.workspaceId !== workspaceId)) throw notFound();
  const reviewedCount = await changePortfolio(context, found.workspaceId, async (change) => {
    const { trx, now } = change;
    const chosen = await chooseForReview(trx, await findRequest(trx, id), verdict, wholeAnswer);
    if (chosen.length === 0) return 0;
    const [, outcome] = verdict;
    const [reviewed, uses] = [[], []];
    for (const request of chosen) {
      const { skuIds, detail, ...values } = await apply(change, request);
      reviewed.push(withEvent({ ...request, ...values, review: outcome }, outcome, now, detail));
      for (const skuId of skuIds) uses.push({ skuId, partKey: request.partKey });
    }
    const link = await findLink(trx, 'id', found.linkId);
    await saveRequests(change, link, reviewed);
    recordOnParts(change, link, `answer_${outcome}`, reviewed);
    await fileAcceptedEvidence(change, uses);
    await announce?.(change, link, reviewed);
    return reviewed.length;
  });
  sendSoon(context);
  return { ...(await showRequest(context, found.workspaceId, id)), reviewedCount };
}

async function accept(change, request, override) {
  const { partKey, answer } = request;
  const flags = await flagsOf(change.trx, request);
  if (flags.length > 0 && !override) {
    throw new Refusal(409, 'requests:errors.override_needed', {
      values: { flags: flags.map(describeFlag).join(' ') },
      details: { flags, requestId: request.id },
    });
  }
  const helpedCount = (await loadSkuCounts(change.trx, [partKey]))(partKey);
  const failsForFood = article5Flags(answer.entries, { mayTouchFood: true }).length > flags.length;
  return {
    skuIds: await supply(change, request, answer.entries),
    helpedCount,
    nonFoodOnly: failsForFood ? 1 : null,
    detail: { overridden: flags.length > 0 },
  };
}

/**
 * Writes the supplied values to the part, closes those gaps on every SKU that uses it, and files
 * the evidence with them. With `workspaceId`, another workspace's request is not found. With
 * `wholeAnswer`, the same holds for each part that the supplier's answer covered.
 */
export const acceptAnswer = (context, id, { override = false, ...scope } = {}) =>
  review(context, id, scope, {
    verdict: ['accept', 'accepted'],
    apply: (change, request) => accept(change, request, override),
  });

async function reject(change, request, reason) {
  const wasAccepted = request.timeline.some(({ kind }) => kind === 'accepted');
  if (!wasAccepted) return { skuIds: [], detail: { reason } };
  await withdrawDocumentsFrom(change, request.id);
  return { skuIds: await supply(change, request, []), nonFoodOnly: null, detail: { reason } };
}

/** Tells the supplier why, in one mail. An accepted answer's gaps reopen, and its evidence is withdrawn. */
export async function rejectAnswer(context, id, { reason: typed = '', ...scope }) {
  const [reason, max] = [cleanText(typed), REQUEST_LIMITS.messageLength];
  if (!reason || reason.length > max)
    throw new Refusal(400, 'requests:errors.reason_needed', { values: { max } });
  return review(context, id, scope, {
    verdict: ['reject', 'rejected'],
    apply: (change, request) => reject(change, request, reason),
    announce: (change, link, requests) =>
      mailSupplier(change.context, link, rejectionLetter(wordingFor(link), requests, reason)),
  });
}

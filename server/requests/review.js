import path from 'node:path';
import { brusselsDate } from '@packaging-tracker/rules/calendar';
import { closesGap, declaresSubstances } from '@packaging-tracker/rules/requests/answer';
import { article5Flags } from '@packaging-tracker/rules/requests/article5';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { nextReview } from '@packaging-tracker/rules/requests/states';
import { fileDocuments } from '../documents/file-documents.js';
import { withdrawDocumentsFrom } from '../documents/withdraw.js';
import { sendSoon } from '../mail/outbox.js';
import { groupBy, selectAll } from '../platform/db/helpers.js';
import { notFound, Refusal } from '../platform/errors.js';
import { changePortfolio } from '../portfolio/change.js';
import { supplyPartFields, withdrawPartFields } from '../portfolio/part-values.js';
import { loadSkuCounts, mayTouchFood } from './gaps.js';
import { rejectionLetter } from './letters.js';
import { findLink, mailSupplier, tellAuthor } from './links.js';
import { flagsOf, showRequest } from './present.js';
import {
  findRequest,
  readRequest,
  recordOnParts,
  requestRows,
  saveRequests,
  withEvent,
} from './rows.js';
import { cleanText } from './text.js';
import { wordingFor } from './wording.js';

const english = wordingFor({}, 'en');

/**
 * Evidence is filed for its part alone. Its title names the fields, so that a later "report.pdf"
 * about something else does not supersede it.
 */
function filingsOf({ id, partKey, partName, answer, timeline }, skuId) {
  const subject = answer.entries.map(({ field }) => english.fieldLabel(field)).join(', ');
  return answer.files.map(({ fileKey, fileName, mime, bytes }) => ({
    skuId,
    kind: declaresSubstances(answer.entries) ? 'substance' : 'dossier',
    title: `${subject.slice(0, 80)}: ${path.parse(fileName).name}`,
    partKey,
    component: partName,
    issuedOn: brusselsDate(timeline.find(({ kind }) => kind === 'accepted').at),
    fileKey,
    mime,
    bytes,
    sourceId: id,
  }));
}

/** Gives each `{ skuId, partKey }` the evidence of its part's accepted answers, if it lacks it. */
async function fileAcceptedEvidence(change, uses) {
  const rows = await selectAll(new Set(uses.map(({ partKey }) => partKey)), (keys) =>
    requestRows(change.trx)
      .where('partKey', 'in', keys)
      .where('review', '=', 'accepted')
      .orderBy('answeredAt'),
  );
  const accepted = groupBy(rows.map(readRequest), ({ partKey }) => partKey);
  await fileDocuments(
    change,
    uses.flatMap(({ skuId, partKey }) =>
      (accepted.get(partKey) ?? []).flatMap((request) => filingsOf(request, skuId)),
    ),
  );
}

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

/** Runs `apply` for a verdict that the answer can take. Repeating a verdict changes nothing. */
async function review(context, id, workspaceId, [verdict, outcome], apply) {
  const found = await findRequest(context.db, id);
  if (!found || (workspaceId && found.workspaceId !== workspaceId)) throw notFound();
  await changePortfolio(context, found.workspaceId, async (change) => {
    const request = await findRequest(change.trx, id);
    if (request.review === outcome) return;
    if (!nextReview(request.review, verdict)) {
      throw new Refusal(
        409,
        `requests:errors.${request.review ? 'already_rejected' : 'not_answered'}`,
      );
    }
    const link = await findLink(change.trx, 'id', request.linkId);
    const { skuIds, detail, ...values } = await apply(change, request, link);
    const reviewed = withEvent(
      { ...request, ...values, review: outcome },
      outcome,
      change.now,
      detail,
    );
    await saveRequests(change, link, [reviewed]);
    recordOnParts(change, link, `answer_${outcome}`, [reviewed]);
    await fileAcceptedEvidence(
      change,
      skuIds.map((skuId) => ({ skuId, partKey: request.partKey })),
    );
  });
  sendSoon(context);
  return showRequest(context, found.workspaceId, id);
}

export const describeFlag = (flag) =>
  english.t(`flags.${flag.kind}`, { ...flag, measure: english.measureLabel(flag.measure) });

/**
 * Writes the supplied values to the part, closes those gaps on every SKU that uses it, and files
 * the evidence with them. With `workspaceId`, another workspace's request is not found.
 */
export const acceptAnswer = (context, id, { workspaceId, override = false } = {}) =>
  review(context, id, workspaceId, ['accept', 'accepted'], async (change, request) => {
    const { partKey, answer } = request;
    const flags = await flagsOf(change.trx, request);
    if (flags.length > 0 && !override) {
      const values = { flags: flags.map(describeFlag).join(' ') };
      throw new Refusal(409, 'requests:errors.override_needed', { values, details: { flags } });
    }
    const helpedCount = (await loadSkuCounts(change.trx, [partKey]))(partKey);
    const skuIds = await supply(change, request, answer.entries);
    const failsForFood =
      article5Flags(answer.entries, { mayTouchFood: true }).length > flags.length;
    return {
      skuIds,
      helpedCount,
      nonFoodOnly: failsForFood ? 1 : null,
      detail: { overridden: flags.length > 0 },
    };
  });

/** Tells the supplier why. An accepted answer's gaps reopen, and its evidence is withdrawn. */
export async function rejectAnswer(context, id, { workspaceId, reason: typed = '' }) {
  const [reason, max] = [cleanText(typed), REQUEST_LIMITS.messageLength];
  if (!reason || reason.length > max)
    throw new Refusal(400, 'requests:errors.reason_needed', { values: { max } });
  return review(context, id, workspaceId, ['reject', 'rejected'], async (change, request, link) => {
    await mailSupplier(change.context, link, rejectionLetter(wordingFor(link), request, reason));
    const wasAccepted = request.timeline.some(({ kind }) => kind === 'accepted');
    if (!wasAccepted) return { skuIds: [], detail: { reason } };
    await withdrawDocumentsFrom(change, id);
    return { skuIds: await supply(change, request, []), nonFoodOnly: null, detail: { reason } };
  });
}

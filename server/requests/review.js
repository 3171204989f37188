import {
  closesGap,
  coverableFields,
  isStatementAlone,
} from '@packaging-tracker/rules/requests/answer';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { article5Flags } from '@packaging-tracker/rules/requests/article5';
import { nextReview } from '@packaging-tracker/rules/requests/states';
import { changePortfolio } from '../core/change.js';
import { describePerson } from '../core/people.js';
import { sendSoon } from '../mail/outbox.js';
import { notFound, Refusal } from '../platform/errors.js';
import { recordAcceptance, recordRejection } from './answer-evidence.js';
import { describeFlag, withFlags } from './flags.js';
import { loadSkuCounts } from './gaps.js';
import { inTurns } from './in-turns.js';
import { rejectionLetter, shortList } from './letters.js';
import { findLink, mailSupplier } from './links.js';
import { showRequest } from './present.js';
import { findRequest, recordOnParts, requestsOfLink, saveRequests, withEvent } from './rows.js';
import { cleanText } from './text.js';
import { inEnglish, wordingFor } from './wording.js';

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
 * Gives a verdict, to all of the requests or none. Repeating one changes nothing. `apply` takes
 * those requests, and gives for each `{ detail, ...values }`: what its timeline and its row gain.
 * Gives the request, and `reviewedCount`.
 */
async function review(context, id, { workspaceId, wholeAnswer, by: person }, { verdict, apply }) {
  const found = await findRequest(context.db, id);
  if (!found || (workspaceId && found.workspaceId !== workspaceId)) throw notFound();
  const by = describePerson(person);
  const reviewedCount = await changePortfolio(context, found.workspaceId, async (change) => {
    const { trx, now } = change;
    const chosen = await chooseForReview(trx, await findRequest(trx, id), verdict, wholeAnswer);
    if (chosen.length === 0) return 0;
    const [, outcome] = verdict;
    const link = await findLink(trx, 'id', found.linkId);
    const reviewed = (await apply(change, chosen, { link, by })).map(
      ({ detail, ...values }, index) =>
        withEvent({ ...chosen[index], ...values, review: outcome }, outcome, now, {
          ...detail,
          ...(by && { by }),
        }),
    );
    for await (const some of inTurns(reviewed)) await saveRequests(change, link, some);
    recordOnParts(change, link, `answer_${outcome}`, reviewed);
    return reviewed.length;
  });
  sendSoon(context);
  return { ...(await showRequest(context, found.workspaceId, id)), reviewedCount };
}

const NAMED_PARTS = 10;

/** Names the flagged parts, since a whole answer can be refused for one part among many. */
function overrideNeeded(flagged) {
  const describe = ({ request, flags }) =>
    `${inEnglish.partLabel(request)}: ${flags.map(describeFlag).join(' ')}`;
  const [{ request, flags }] = flagged;
  return new Refusal(409, 'requests:errors.override_needed', {
    values: { flags: shortList(inEnglish, flagged, describe, NAMED_PARTS).list.join('\n') },
    details: { flags, requestId: request.id, flaggedIds: flagged.map((one) => one.request.id) },
  });
}

/** A statement alone counts only for what the reviewer says that it covers, and they must say. */
function checkCovers(requests, covers) {
  const refuse = (status, name, fields) =>
    new Refusal(status, `requests:errors.${name}`, {
      values: { fields: [...new Set(fields)].slice(0, NAMED_PARTS).join(', ') },
    });
  const coverable = ({ fields, answer }) => coverableFields(fields, answer);
  if (!covers) {
    const open = requests.filter(({ answer }) => isStatementAlone(answer)).flatMap(coverable);
    if (open.length > 0) throw refuse(409, 'covers_needed', open);
    return;
  }
  // Naming a field that the values supply anyway does no harm.
  const possible = new Set(
    requests.flatMap((request) => [
      ...coverable(request),
      ...request.answer.entries.filter(closesGap).map(({ field }) => field),
    ]),
  );
  const others = covers.filter((field) => !possible.has(field));
  if (others.length > 0) throw refuse(400, 'cannot_cover', others);
}

async function accept(change, requests, { override, validUntil: lastDay, covers: said, ...terms }) {
  checkCovers(requests, said);
  const skuCountOf = await loadSkuCounts(
    change.trx,
    requests.map(({ partKey }) => partKey),
  );
  const accepted = [];
  for await (const { request, flags } of withFlags(change.trx, requests)) {
    const { fields, answer, timeline } = request;
    // An answer that went back to review keeps what its files were found to cover.
    const named = said ?? timeline.findLast(({ kind }) => kind === 'accepted')?.covers ?? [];
    accepted.push({
      request,
      flags,
      overridden: flags.map(({ field }) => field),
      validUntil: (lastDay === undefined ? answer.validUntil : lastDay) || null,
      covers: coverableFields(fields, answer).filter((field) => named.includes(field)),
    });
  }
  const flagged = accepted.filter(({ flags }) => flags.length > 0);
  if (flagged.length > 0 && !override) throw overrideNeeded(flagged);
  for await (const some of inTurns(accepted)) await recordAcceptance(change, some, terms);
  return accepted.map(({ request: { partKey, answer }, validUntil, overridden, covers }) => ({
    helpedCount: skuCountOf(partKey),
    nonFoodOnly:
      article5Flags(answer.entries, { mayTouchFood: true }).length > overridden.length ? 1 : null,
    detail: {
      overridden: overridden.length > 0,
      reason: overridden.length > 0 ? terms.reason : null,
      validUntil,
      covers,
      waivers: answer.entries
        .filter(({ status }) => status === 'not_applicable')
        .map(({ field, reason }) => ({ field, reason })),
    },
  }));
}

function reasonOf(typed = '', { isNeeded }) {
  const [reason, max] = [cleanText(typed), REQUEST_LIMITS.messageLength];
  if ((isNeeded && !reason) || reason.length > max)
    throw new Refusal(400, 'requests:errors.reason_needed', { values: { max } });
  return reason || null;
}

/**
 * Lets an answer's values and files count for its part, in every SKU that uses it. With
 * `workspaceId`, another workspace's request is not found. With `wholeAnswer`, the same holds for
 * each part that the supplier's answer covered. `validUntil` takes the place of the supplier's last
 * day, `covers` lists the unanswered fields that its files cover, `reason` is that for an
 * `override`, and `by` is the reviewer as `{ name?, email }`.
 */
export async function acceptAnswer(
  context,
  id,
  { override, reason, validUntil, covers, ...scope } = {},
) {
  const terms = { override, validUntil, covers, reason: reasonOf(reason, { isNeeded: false }) };
  return review(context, id, scope, {
    verdict: ['accept', 'accepted'],
    apply: (change, requests, { by }) => accept(change, requests, { ...terms, by }),
  });
}

/** Tells the supplier why, in one mail. An accepted answer's gaps reopen, and its evidence is withdrawn. */
export async function rejectAnswer(context, id, { reason: typed, ...scope }) {
  const reason = reasonOf(typed, { isNeeded: true });
  return review(context, id, scope, {
    verdict: ['reject', 'rejected'],
    async apply(change, requests, { link, by }) {
      for await (const some of inTurns(requests)) await recordRejection(change, some, by);
      await mailSupplier(change.context, link, rejectionLetter(wordingFor(link), requests, reason));
      return requests.map(() => ({ nonFoodOnly: null, detail: { reason } }));
    },
  });
}

import { fieldsLeftOpen } from '@packaging-tracker/rules/requests/answer';
import { writeMeasurement } from '@packaging-tracker/rules/requests/measurement';
import { oneLine } from '../mail/letter.js';
import { changePortfolio } from '../core/change.js';
import { describePerson } from '../core/people.js';
import { describeFlag } from './flags.js';
import { listRequests } from './present.js';

export async function allRequests(context, workspaceId, state) {
  // An empty change refuses an unknown workspace, and expires what is due.
  await changePortfolio(context, workspaceId, () => {});
  const items = [];
  let cursor = null;
  do {
    const page = await listRequests(context, workspaceId, { state, cursor, limit: 500 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

function describeEntry({ field, status, measures, text, reason }) {
  const amount = (measure) => `${measure.id} ${writeMeasurement(measure)} ${measure.unit}`;
  const said = measures?.map(amount).join(', ') ?? `${field}: ${text ?? status.replace('_', ' ')}`;
  return reason ? `${said} (${reason})` : said;
}

/** What a reviewer must know of an answer before giving a verdict. */
const describeAnswer = (answer) =>
  [
    answer.corrects && `CORRECTION of the answer to ${answer.corrects}`,
    `From: ${describePerson(answer.respondent)}`,
    answer.enteredBy && `Entered by: ${answer.enteredBy}`,
    ...answer.entries.map(describeEntry),
    answer.unanswered.length > 0 && `Unanswered: ${answer.unanswered.join(', ')}`,
    answer.comment && `Comment: ${answer.comment}`,
    `Evidence: ${answer.files.map(({ fileName }) => fileName).join(', ') || 'none'}`,
    answer.coverable.length > 0 &&
      `Say with --covers what it covers of: ${answer.coverable.join(', ')}`,
    answer.validUntil && `Valid until: ${answer.validUntil}`,
    ...answer.flags.map((flag) => `FLAGGED: ${describeFlag(flag)}`),
    answer.partCount > 1 && `One answer for ${answer.partCount} parts`,
  ]
    .filter(Boolean)
    .map(oneLine);

export function describeRequest({ id, state, partName, partCode, supplierName, answer }) {
  const standing = answer ? `${state}, ${answer.review.status}` : state;
  const part = oneLine(`${partName} ${partCode ?? ''}`);
  return [
    `${id}  ${standing.padEnd(18)}  ${part}  (${oneLine(supplierName)})`,
    ...(answer?.review.status === 'pending' ? describeAnswer(answer) : []),
  ].join('\n    ');
}

const wholeAnswerHint = ({ answer, reviewedCount }) =>
  reviewedCount === 1 &&
  answer.partCount > 1 &&
  `The same answer covers ${answer.partCount} parts. Add --whole-answer to review them all at once.`;

export function describeAcceptance(request) {
  const { fields, answer, affectedCount, reviewedCount } = request;
  if (reviewedCount === 0) return 'Already accepted.';
  if (reviewedCount > 1)
    return `Accepted for ${reviewedCount} parts. What it did not supply stays a gap.`;
  const left = fieldsLeftOpen(fields, answer);
  const closed = fields.filter((field) => !left.includes(field));
  return [
    'Accepted.',
    closed.length > 0 &&
      `Supplied for ${affectedCount} SKU${affectedCount === 1 ? '' : 's'}: ${closed.join(', ')}.`,
    left.length > 0 && `Not supplied: ${left.join(', ')}.`,
    `Evidence files: ${answer.files.length}.`,
    wholeAnswerHint(request),
  ]
    .filter(Boolean)
    .join('\n');
}

export function describeRejection(request) {
  const { reviewedCount, delivery, contactEmail } = request;
  if (reviewedCount === 0) return 'Already rejected.';
  return [
    reviewedCount > 1 ? `Rejected for ${reviewedCount} parts.` : 'Rejected.',
    delivery === 'not_configured'
      ? `The request went out with no SMTP_URL set. Without one, tell ${contactEmail} yourself.`
      : `The server mails the reason to ${contactEmail}.`,
    wholeAnswerHint(request),
  ]
    .filter(Boolean)
    .join('\n');
}

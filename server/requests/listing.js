import { unsuppliedFields } from '@packaging-tracker/rules/requests/answer';
import { oneLine } from '../mail/letter.js';
import { changePortfolio } from '../portfolio/change.js';
import { listRequests } from './present.js';
import { describeFlag } from './review.js';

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

export function describeRequest({ id, state, partName, partCode, supplierName, answer }) {
  const standing = answer ? `${state}, ${answer.review.status}` : state;
  const part = oneLine(`${partName} ${partCode ?? ''}`);
  const flags = answer?.flags.map((flag) => `\n    ${describeFlag(flag)}`) ?? [];
  return `${id}  ${standing.padEnd(18)}  ${part}  (${oneLine(supplierName)})${flags.join('')}`;
}

export function describeAcceptance({ fields, answer, affectedCount }) {
  const left = unsuppliedFields(fields, answer.entries);
  const closed = fields.filter((field) => !left.includes(field));
  return [
    'Accepted.',
    closed.length > 0 &&
      `Supplied for ${affectedCount} SKU${affectedCount === 1 ? '' : 's'}: ${closed.join(', ')}.`,
    left.length > 0 && `Not supplied: ${left.join(', ')}.`,
    `Evidence files: ${answer.files.length}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

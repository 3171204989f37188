// A request whose fields have all come another way is answered, and nobody is chased for it.
import { declarationsInForce, declaring } from '@packaging-tracker/rules/evidence/coverage';
import { flagsOfResult, isInForce } from '@packaging-tracker/rules/evidence/results';
import { isOpen } from '@packaging-tracker/rules/requests/states';
import { partsInUse } from '../core/parts/in-use.js';
import { groupBy, selectAll } from '../platform/db/helpers.js';
import { stillNeeded } from './gaps.js';
import { inTurns } from './in-turns.js';
import { findLink } from './links.js';
import {
  advance,
  readRequest,
  recordOnParts,
  requestRows,
  requestsOfLink,
  saveRequests,
  stateIsOpen,
} from './rows.js';
import { reviseUnsentMail } from './unsent-mail.js';

const isOverdue = (is) => is('overdue', 'is not', null);

const holdsInAnyPack = (result) =>
  isInForce(result) && (result.resolution || flagsOfResult(result, true).length === 0);

/** How a field has been supplied since it was asked for: `document`, `answer`, `result` or null. */
function sourceOf(field, { sentAt }, { sku, component }, today) {
  if (component.missingFields.includes(field)) return null;
  const declarations = declaring(declarationsInForce(sku, today), field, component);
  if (declarations.some(({ createdAt }) => createdAt > sentAt)) return 'document';
  const result = component.results.findLast(
    (one) => one.field === field && holdsInAnyPack(one) && one.acceptedAt > sentAt,
  );
  return result ? (result.requestId ? 'answer' : 'result') : null;
}

/** Each request that wants nothing more, as `{ request, how }`. An open one about a part out of use is left. */
async function findSupplied({ trx, today }, requests) {
  const needed = new Map((await stillNeeded(trx, requests)).map(({ id, fields }) => [id, fields]));
  const uses = await partsInUse(
    trx,
    requests.map(({ partKey }) => partKey),
    today,
  );
  return requests.flatMap((request) => {
    const use = uses.get(request.partKey);
    if (!use) return isOpen(request.state) ? [] : [{ request }];
    const source = (field) => sourceOf(field, request, use, today);
    // A paper on one whole pack says nothing of the part's other packs, which may still be owed.
    const holdsEverywhere = (field) =>
      ['answer', 'result'].includes(source(field)) ||
      (source(field) && request.extraFields.includes(field));
    if (!(needed.get(request.id) ?? []).every(holdsEverywhere)) return [];
    return [{ request, how: request.fields.map(source).find(Boolean) ?? 'not_needed' }];
  });
}

async function settleOfLink(change, linkId, supplied) {
  const { trx, context, now } = change;
  const link = await findLink(trx, 'id', linkId);
  const settled = supplied.map(({ request, how }) =>
    isOpen(request.state)
      ? advance(request, 'supply', now, { how })
      : { ...request, overdue: null },
  );
  await saveRequests(change, link, settled);
  const answered = settled.filter(({ state }) => state === 'answered');
  if (answered.length === 0) return;
  recordOnParts(change, link, 'request_supplied', answered);
  const isDone = async () =>
    !(await requestsOfLink(trx, linkId)).some(({ state }) => isOpen(state));
  // Only a server knows the address that a rewritten mail would need.
  if (context.config.publicUrl || (await isDone())) await reviseUnsentMail(change, link);
}

/** Closes the open and overdue requests about these parts that want nothing more. */
export async function settleSuppliedRequests(change, partKeys) {
  const ofWorkspace = requestRows(change.trx)
    .where('workspaceId', '=', change.workspaceId)
    .limit(1);
  const anyWaits =
    (await ofWorkspace.where(stateIsOpen).executeTakeFirst()) ??
    (await ofWorkspace.where(isOverdue).executeTakeFirst());
  if (!anyWaits) return;
  const rows = await selectAll(partKeys, (keys) =>
    requestRows(change.trx)
      .where('partKey', 'in', keys)
      .where((is) => is.or([stateIsOpen, isOverdue(is)])),
  );
  const supplied = [];
  for await (const some of inTurns(rows))
    supplied.push(...(await findSupplied(change, some.map(readRequest))));
  for (const [linkId, ofLink] of groupBy(supplied, ({ request }) => request.linkId))
    await settleOfLink(change, linkId, ofLink);
}

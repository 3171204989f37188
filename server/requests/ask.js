import { isKnownField } from '@packaging-tracker/rules/fields';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { changePortfolio } from '../core/change.js';
import { loadSupplierCounts } from '../core/findings/supplier-counts.js';
import { partsOwing, requirePart } from '../core/parts/owed.js';
import { requireSupplier } from '../core/suppliers.js';
import { sendSoon } from '../mail/outbox.js';
import { precompiled } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';
import { loadSkuCounts, owedPartKeys } from './gaps.js';
import { findLink } from './links.js';
import { findRequest, stateIsOpen } from './rows.js';
import { checkDueDate, refusal, send } from './send.js';

const alreadyOpen = (requestId) => refusal(409, 'already_open', { details: { requestId } });

const requestsFor = (db, partKey) =>
  db.selectFrom('requests').select(['id', 'supplierId', 'dueAt']).where('partKey', '=', partKey);

const openRequestsFor = precompiled((db, partKey) => requestsFor(db, partKey).where(stateIsOpen));

/** Runs `ask(change, earlier)`, where `earlier` is what the same call made if this is a retry. */
async function sendOnce(context, workspaceId, findEarlier, ask) {
  const result = await changePortfolio(context, workspaceId, async (change) => {
    const earlier = await findEarlier(change.trx);
    if (earlier && earlier.workspaceId !== workspaceId) throw refusal(409, 'id_in_use');
    return { created: !earlier, ...(await ask(change, earlier)) };
  });
  sendSoon(context);
  return result;
}

/** What is owed, unless the member names fields: those may be any, even with no gap. */
function chooseFields(part, wanted = []) {
  const fields = wanted.length > 0 ? [...new Set(wanted)] : part.fields;
  if (fields.length === 0) throw refusal(400, 'no_gap');
  const extraFields = fields.filter((field) => !part.fields.includes(field));
  const unknown = extraFields.filter(
    (field) => !isKnownField(field) && !part.listedFields.includes(field),
  );
  if (unknown.length > 0)
    throw refusal(400, 'not_missing', { values: { fields: unknown.join(', ') } });
  return { fields, extraFields };
}

/** Asks about one component. Gives `{ id, created }`; a repeated `id` creates nothing. */
export function askSupplier(
  context,
  { workspace, user },
  { id = newId(), componentId, supplierId, fields, message, dueOn },
) {
  return sendOnce(
    context,
    workspace.id,
    (db) => findRequest(db, id),
    async (change, earlier) => {
      if (earlier) return { id };
      checkDueDate(dueOn, change.today);
      const part = await requirePart(change.trx, workspace.id, componentId);
      const supplier = await requireSupplier(change.trx, workspace.id, supplierId);
      const open = (await openRequestsFor(change.trx, part.partKey)).find(
        (request) => request.supplierId === supplierId,
      );
      if (open) throw alreadyOpen(open.id);
      await send(change, user, supplier, [{ ...part, id, ...chooseFields(part, fields) }], {
        message,
        dueOn,
      });
      return { id };
    },
  );
}

/** Asks for all that a supplier owes, in one mail. `remaining` parts did not fit in it. */
export function askForEverything(
  context,
  { workspace, user },
  { id: linkId = newId(), supplierId, message, dueOn },
) {
  return sendOnce(
    context,
    workspace.id,
    (db) => findLink(db, 'id', linkId),
    async (change, earlier) => {
      const supplier = await requireSupplier(change.trx, workspace.id, supplierId);
      const { unasked, openRequestId } = await owedPartKeys(change.trx, supplierId);
      if (earlier) return { linkId, remaining: unasked.length };
      checkDueDate(dueOn, change.today);
      if (unasked.length === 0 && openRequestId) throw alreadyOpen(openRequestId);
      if (unasked.length === 0)
        throw refusal(400, 'nothing_owed', { values: { supplier: supplier.name } });
      const parts = await partsOwing(change.trx, unasked.slice(0, REQUEST_LIMITS.partsPerMail));
      await send(change, user, supplier, parts, { linkId, message, dueOn });
      return { linkId, remaining: unasked.length - parts.length };
    },
  );
}

/** What a request about this component would say, for the form to start from. */
export async function previewRequest({ db }, workspaceId, componentId) {
  const part = await requirePart(db, workspaceId, componentId);
  const skuCountOf = await loadSkuCounts(db, [part.partKey]);
  return {
    ...part,
    affectedCount: skuCountOf(part.partKey),
    openRequests: await openRequestsFor(db, part.partKey),
    pendingReviews: await requestsFor(db, part.partKey).where('review', '=', 'pending').execute(),
  };
}

export async function countOwedParts({ db }, workspaceId, supplierId) {
  await requireSupplier(db, workspaceId, supplierId);
  return { partCount: (await loadSupplierCounts(db, [supplierId])).get(supplierId).unaskedCount };
}

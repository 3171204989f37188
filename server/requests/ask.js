import { randomBytes } from 'node:crypto';
import { isKnownField } from '@packaging-tracker/rules/fields';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { dueAtFor, nextReminderAt } from '@packaging-tracker/rules/requests/states';
import { sendSoon } from '../mail/outbox.js';
import { partsOwing, requirePart } from '../core/parts/owed.js';
import { requireSupplier } from '../core/suppliers.js';
import { Refusal } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { changePortfolio } from '../core/change.js';
import { loadSkuCounts, owedPartKeys } from './gaps.js';
import { requestLetter } from './letters.js';
import { answerUrl, findLink, mailSupplier } from './links.js';
import { findRequest, recordOnParts, saveRequests, stateIsOpen } from './rows.js';
import { cleanText } from './text.js';
import { wordingFor } from './wording.js';

const refusal = (status, name, more) => new Refusal(status, `requests:errors.${name}`, more);
const alreadyOpen = (requestId) => refusal(409, 'already_open', { details: { requestId } });

const openRequestsFor = (db, partKey) =>
  db
    .selectFrom('requests')
    .select(['id', 'supplierId', 'dueAt'])
    .where('partKey', '=', partKey)
    .where(stateIsOpen)
    .execute();

/** Makes one link and one mail for these parts, and a request for each. */
async function send(change, author, supplier, parts, { linkId = newId(), message = '' }) {
  if (!supplier.contactEmail)
    throw refusal(400, 'no_address', { values: { supplier: supplier.name } });
  const { workspaceId, now: sentAt, context } = change;
  const dueAt = dueAtFor(sentAt);
  const row = {
    id: linkId,
    workspaceId,
    // Hexadecimal, since mail programs drop a link's trailing "-" or "_".
    token: randomBytes(20).toString('hex'),
    supplierId: supplier.id,
    authorId: author.id,
    contactEmail: supplier.contactEmail,
    language: LANGUAGES.includes(supplier.language) ? supplier.language : 'en',
    message: cleanText(message),
    referrals: '[]',
    sentAt,
    remindAt: nextReminderAt(sentAt, sentAt),
  };
  const link = {
    ...row,
    buyerName: change.workspace.name,
    supplierName: supplier.name,
    authorName: author.displayName,
    authorEmail: author.email,
  };
  const requests = parts.map(
    (
      { id = newId(), componentId, skuId, partKey, partName, partCode, fields, extraFields = [] },
      index,
    ) => ({
      id,
      workspaceId,
      linkId,
      position: index + 1,
      componentId,
      skuId,
      supplierId: supplier.id,
      partKey,
      partName,
      partCode,
      fields,
      extraFields,
      searchText: searchTextOf({ partName, partCode, supplierName: supplier.name }),
      state: 'sent',
      sentAt,
      dueAt,
      timeline: [{ kind: 'sent', at: sentAt, by: author.displayName }],
    }),
  );

  const invitation = { url: answerUrl(context.config, link.token), message: link.message };
  const mailId = await mailSupplier(
    context,
    link,
    requestLetter(wordingFor(link), requests, invitation),
  );
  await change.trx
    .insertInto('answerLinks')
    .values({ ...row, mailId })
    .execute();
  await saveRequests(change, link, requests);
  recordOnParts(change, link, 'request_sent', requests);
  change.wakeAt(dueAt);
}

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
  { id = newId(), componentId, supplierId, fields, message },
) {
  return sendOnce(
    context,
    workspace.id,
    (db) => findRequest(db, id),
    async (change, earlier) => {
      if (earlier) return { id };
      const part = await requirePart(change.trx, workspace.id, componentId);
      const supplier = await requireSupplier(change.trx, workspace.id, supplierId);
      const open = (await openRequestsFor(change.trx, part.partKey)).find(
        (request) => request.supplierId === supplierId,
      );
      if (open) throw alreadyOpen(open.id);
      await send(change, user, supplier, [{ ...part, id, ...chooseFields(part, fields) }], {
        message,
      });
      return { id };
    },
  );
}

/** Asks for all that a supplier owes, in one mail. `remaining` parts did not fit in it. */
export function askForEverything(
  context,
  { workspace, user },
  { id: linkId = newId(), supplierId, message },
) {
  return sendOnce(
    context,
    workspace.id,
    (db) => findLink(db, 'id', linkId),
    async (change, earlier) => {
      const supplier = await requireSupplier(change.trx, workspace.id, supplierId);
      const { unasked, openRequestId } = await owedPartKeys(change.trx, supplierId);
      if (earlier) return { linkId, remaining: unasked.length };
      if (unasked.length === 0 && openRequestId) throw alreadyOpen(openRequestId);
      if (unasked.length === 0)
        throw refusal(400, 'nothing_owed', { values: { supplier: supplier.name } });
      const parts = await partsOwing(change.trx, unasked.slice(0, REQUEST_LIMITS.partsPerMail));
      await send(change, user, supplier, parts, { linkId, message });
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
  };
}

export async function countOwedParts({ db }, workspaceId, supplierId) {
  await requireSupplier(db, workspaceId, supplierId);
  return { partCount: (await owedPartKeys(db, supplierId)).unasked.length };
}

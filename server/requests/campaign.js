import { REQUEST_LIMITS } from '@packaging-tracker/rules/requests/limits';
import { changePortfolio } from '../core/change.js';
import { loadSupplierCounts } from '../core/findings/supplier-counts.js';
import { partsOwing } from '../core/parts/owed.js';
import { allSuppliers, findSupplier } from '../core/suppliers.js';
import { sendSoon } from '../mail/outbox.js';
import { notFound } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { owedPartKeys } from './gaps.js';
import { checkDueDate, refusal, send } from './send.js';

// A campaign is many short changes, so that other writers get their turns in between.
const PARTS_A_CHANGE = 200;
const SUPPLIERS_A_CHANGE = 10;

const findCampaign = (db, id) =>
  db.selectFrom('campaigns').selectAll().where('id', '=', id).executeTakeFirst();

const linksOf = (db, campaignId) =>
  db.selectFrom('answerLinks').where('campaignId', '=', campaignId);

/** Those who were named, or else all who have a part that nobody is waiting for. */
async function chooseSuppliers(db, workspaceId, supplierIds) {
  const all = new Map(
    (await allSuppliers(db, workspaceId)).map((supplier) => [supplier.id, supplier]),
  );
  if (supplierIds) {
    if (!supplierIds.every((id) => all.has(id))) throw notFound();
    return [...new Set(supplierIds)];
  }
  const counts = await loadSupplierCounts(db, [...all.keys()]);
  return [...all.keys()].filter((id) => counts.get(id).unaskedCount > 0);
}

/** Asks one supplier, unless an earlier try of this campaign has. Gives how many parts it asked about. */
async function askOne(change, user, supplierId, { campaignId, outcome, ...terms }) {
  const { trx, workspaceId } = change;
  const supplier = await findSupplier(trx, workspaceId, supplierId);
  const earlier = await linksOf(trx, campaignId)
    .select('id')
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
  if (!supplier || earlier) return 0;
  const { unasked } = await owedPartKeys(trx, supplierId);
  if (unasked.length === 0 || !supplier.contactEmail) {
    const reason = unasked.length === 0 ? 'nothing_owed' : 'no_address';
    outcome.skipped.push({ supplierId, name: supplier.name, reason });
    return 0;
  }
  const parts = await partsOwing(trx, unasked.slice(0, REQUEST_LIMITS.partsPerMail));
  await send(change, user, supplier, parts, { ...terms, campaignId });
  outcome.remaining += unasked.length - parts.length;
  return parts.length;
}

async function countSent(db, campaignId) {
  const { suppliers, requests } = await linksOf(db, campaignId)
    .innerJoin('requests', 'linkId', 'answerLinks.id')
    .select(({ fn }) => [
      fn.count('linkId').distinct().as('suppliers'),
      fn.countAll().as('requests'),
    ])
    .executeTakeFirst();
  return { supplierCount: Number(suppliers), requestCount: Number(requests) };
}

/**
 * Asks each supplier for all that they owe, in one mail each. Repeating its `id` finishes what an
 * earlier call left undone, and sends nothing twice. Gives `{ created, outcome }`.
 */
export async function runCampaign(
  context,
  { workspace, user },
  { id: campaignId = newId(), supplierIds, message, dueOn },
) {
  const { db, clock } = context;
  const earlier = await findCampaign(db, campaignId);
  if (earlier && earlier.workspaceId !== workspace.id) throw refusal(409, 'id_in_use');
  if (earlier?.outcome) return { created: false, outcome: JSON.parse(earlier.outcome) };
  checkDueDate(dueOn, clock.today());
  const waiting = await chooseSuppliers(db, workspace.id, supplierIds);
  await db
    .insertInto('campaigns')
    .values({ id: campaignId, workspaceId: workspace.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const outcome = { skipped: [], remaining: 0 };
  while (waiting.length > 0) {
    await changePortfolio(context, workspace.id, async (change) => {
      let parts = 0;
      for (
        let count = 0;
        count < SUPPLIERS_A_CHANGE && parts < PARTS_A_CHANGE && waiting.length > 0;
        count += 1
      )
        parts += await askOne(change, user, waiting.shift(), {
          campaignId,
          outcome,
          message,
          dueOn,
        });
    });
    sendSoon(context);
  }
  Object.assign(outcome, await countSent(db, campaignId));
  await db
    .updateTable('campaigns')
    .set({ outcome: JSON.stringify(outcome) })
    .where('id', '=', campaignId)
    .execute();
  return { created: !earlier, outcome };
}

import { InputError } from '../platform/errors.js';
import { changePortfolio } from '../core/change.js';
import { documentsBySku } from './queries.js';
import { recordInHistory, restate, storeStatuses } from './statuses.js';

/** Gives the rows whose status changed: the withdrawn ones, and those that are current again. */
async function withdraw(change, skuIds, isWithdrawn) {
  const stored = await documentsBySku(change.trx, new Set(skuIds));
  const changed = [...stored.values()].flatMap((rows) => restate(rows, isWithdrawn));
  await storeStatuses(change.trx, changed);
  for (const row of changed) {
    if (row.status === 'withdrawn') recordInHistory(change, 'document_withdrawn', row);
  }
  change.touch(changed.map((row) => row.skuId));
  return changed;
}

/** Withdraws everything that was filed with this `sourceId`, inside a portfolio change. */
export async function withdrawDocumentsFrom(change, sourceId) {
  const rows = await change.trx
    .selectFrom('documents')
    .select('skuId')
    .where('sourceId', '=', sourceId)
    .execute();
  await withdraw(
    change,
    rows.map((row) => row.skuId),
    (row) => row.sourceId === sourceId,
  );
}

/** Takes one version out of use. Gives the documents that are current again. */
export async function withdrawDocument(context, id) {
  const document = await context.db
    .selectFrom('documents')
    .select(['workspaceId', 'skuId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!document) {
    throw new InputError(`There is no document ${id}. "document list" shows a SKU's documents.`);
  }
  const changed = await changePortfolio(context, document.workspaceId, (change) =>
    withdraw(change, [document.skuId], (row) => row.id === id),
  );
  return changed.filter((row) => row.status === 'current');
}

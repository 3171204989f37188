import { groupBy, selectAll } from '../platform/db/helpers.js';

/** Every stored document of some SKUs, by SKU id. */
export async function documentsBySku(db, skuIds) {
  const rows = await selectAll(skuIds, (ids) =>
    db.selectFrom('documents').selectAll().where('skuId', 'in', ids),
  );
  return groupBy(rows, (row) => row.skuId);
}

/** A workspace's documents that may be opened, each with its SKU's code and name. */
export const usableDocuments = (db, workspaceId) =>
  db
    .selectFrom('documents')
    .innerJoin('skus', 'skus.id', 'skuId')
    .selectAll('documents')
    .select(['code as skuCode', 'name as skuName'])
    .where('documents.workspaceId', '=', workspaceId)
    .where('status', '!=', 'withdrawn');

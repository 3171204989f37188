import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { PART_RULE } from '@packaging-tracker/rules/next-step/ruleset';
import { groupBy, selectAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';

/** A stored SKU with its values as they were imported. */
export const readSku = (row) => ({
  ...row,
  markets: JSON.parse(row.markets),
  gtins: JSON.parse(row.gtins),
  foodContact: row.foodContact === null ? null : row.foodContact === 1,
});

/** A stored SKU as the API shows it on `today`. */
export function presentSku(row, today) {
  const { codeKey, tallies, archivedAt, ...sku } = readSku(row);
  sku.docState = docStateOn(row, today);
  sku.qrPayload ??= row.code;
  sku.hasGaps = tallies.includes(PART_RULE.id);
  return sku;
}

/** A workspace's SKUs that are not archived. */
export const liveSkus = (db, workspaceId) =>
  db
    .selectFrom('skus')
    .selectAll('skus')
    .where('skus.workspaceId', '=', workspaceId)
    .where('archivedAt', 'is', null);

export async function requireSku(db, workspaceId, id) {
  const row = await liveSkus(db, workspaceId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound();
  return row;
}

/** The current components of some SKUs, in order, by SKU id. */
export async function componentsBySku(db, skuIds) {
  const rows = await selectAll(skuIds, (ids) =>
    db
      .selectFrom('components')
      .leftJoin('suppliers', 'suppliers.id', 'supplierId')
      .selectAll('components')
      .select('suppliers.name as supplierName')
      .where('skuId', 'in', ids)
      .where('retiredAt', 'is', null),
  );
  for (const row of rows) {
    row.listedFields = JSON.parse(row.listedFields);
    row.missingFields = JSON.parse(row.missingFields);
  }
  return groupBy(
    rows.sort((a, b) => a.position - b.position),
    (row) => row.skuId,
  );
}

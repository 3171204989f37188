import { matchKey } from '@packaging-tracker/rules/codes';
import { docStateOn } from '@packaging-tracker/rules/doc-state';
import { extended } from '@packaging-tracker/rules/extended';
import { groupBy, selectAll, selectingAll } from '../../platform/db/helpers.js';
import { notFound } from '../../platform/errors.js';
import { isCountedIn } from '../findings/counted-in.js';

/** A stored SKU with its lists and flags read. */
export const readSku = (row) =>
  extended(row, {
    markets: JSON.parse(row.markets),
    gtins: JSON.parse(row.gtins),
    foodContact: row.foodContact === null ? null : row.foodContact === 1,
  });

/** A stored SKU as the API shows it on `today`. */
export function presentSku(row, today) {
  const sku = readSku(row);
  sku.docState = docStateOn(row, today);
  sku.qrPayload ??= row.code;
  sku.hasGaps = isCountedIn(row, 'with-gaps');
  sku.beyondLimit = isCountedIn(row, 'beyond-limit');
  sku.docFileMissing = isCountedIn(row, 'doc-file-missing');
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
  const [row] = await liveSkusAmong(db, workspaceId, [id]);
  if (!row) throw notFound();
  return row;
}

const componentRows = (db, skuIds) =>
  db
    .selectFrom('components')
    .leftJoin('suppliers', 'suppliers.id', 'supplierId')
    .selectAll('components')
    .select('suppliers.name as supplierName')
    .where('skuId', 'in', skuIds);
const allComponents = selectingAll(componentRows);
const componentsInUse = selectingAll((db, ids) =>
  componentRows(db, ids).where('retiredAt', 'is', null),
);

/** The components of some SKUs, in order, by SKU id. */
export async function componentsBySku(db, skuIds, { withRetired = false } = {}) {
  const rows = await (withRetired ? allComponents : componentsInUse)(db, skuIds);
  for (const row of rows) {
    row.listedFields = JSON.parse(row.listedFields);
    row.missingFields = JSON.parse(row.missingFields);
  }
  return groupBy(
    rows.sort((a, b) => a.position - b.position),
    (row) => row.skuId,
  );
}

/** The stored SKUs that have these codes, archived ones too, by `matchKey` of their code. */
export async function skusByCode(db, workspaceId, codes) {
  const rows = await selectAll(new Set(codes.map(matchKey)), (keys) =>
    db
      .selectFrom('skus')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('codeKey', 'in', keys),
  );
  return new Map(rows.map((row) => [row.codeKey, row]));
}

const skuRows = selectingAll((db, ids) => db.selectFrom('skus').selectAll().where('id', 'in', ids));

/** Stored SKUs of any workspace, archived ones too, by id. */
export async function skusById(db, ids) {
  const rows = await skuRows(db, new Set(ids));
  return new Map(rows.map((row) => [row.id, row]));
}

export const findSku = async (db, id) => (await skusById(db, [id])).get(id);

/** A workspace's SKUs among these ids that are not archived, by code. */
export async function liveSkusAmong(db, workspaceId, ids) {
  return [...(await skusById(db, ids)).values()]
    .filter((sku) => sku.workspaceId === workspaceId && !sku.archivedAt)
    .sort((a, b) => (a.codeKey < b.codeKey ? -1 : 1));
}

/** All of a workspace's stored SKUs, archived ones too, by code and `size` at a time. */
export async function* skuPages(db, workspaceId, size) {
  for (let after = ''; ;) {
    const page = await db
      .selectFrom('skus')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('codeKey', '>', after)
      .orderBy('codeKey')
      .limit(size)
      .execute();
    if (page.length === 0) return;
    yield page;
    after = page.at(-1).codeKey;
  }
}

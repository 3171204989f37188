import { NO_PARTS } from '@packaging-tracker/rules/next-step/owed-parts';
import { precompiled, selectingAll, upsertAll } from '../../platform/db/helpers.js';

const COUNTS = Object.keys(NO_PARTS);

const countRows = selectingAll((db, ids) =>
  db
    .selectFrom('supplierCounts')
    .select(['supplierId', ...COUNTS])
    .where('supplierId', 'in', ids),
);

/**
 * By supplier id, how many of the parts that each owes something for are at each stage:
 * `{ unaskedCount, partlyAskedCount, waitingCount, reviewCount }`.
 */
export async function loadSupplierCounts(db, supplierIds) {
  const rows = await countRows(db, supplierIds);
  return new Map([
    ...Array.from(supplierIds, (id) => [id, NO_PARTS]),
    ...rows.map(({ supplierId, ...counts }) => [supplierId, counts]),
  ]);
}

const suppliersToAsk = precompiled((db, workspaceId) =>
  db
    .selectFrom('supplierCounts')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('workspaceId', '=', workspaceId)
    .where('unaskedCount', '>', 0),
);

export const countSuppliersToAsk = async (db, workspaceId) =>
  (await suppliersToAsk(db, workspaceId))[0].count;

export function createSupplierCountsWriter(trx, workspaceId) {
  const shifts = new Map();
  return {
    shift(supplierId, name, step) {
      if (!supplierId) return;
      if (!shifts.has(supplierId)) shifts.set(supplierId, { ...NO_PARTS });
      shifts.get(supplierId)[name] += step;
    },
    async write() {
      const stored = await loadSupplierCounts(trx, [...shifts.keys()]);
      const rows = Array.from(shifts, ([supplierId, shift]) => ({
        supplierId,
        workspaceId,
        ...Object.fromEntries(
          COUNTS.map((name) => [name, stored.get(supplierId)[name] + shift[name]]),
        ),
      }));
      await upsertAll(trx, 'supplierCounts', rows, ['supplierId']);
    },
  };
}

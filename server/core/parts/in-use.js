import { selectAll } from '../../platform/db/helpers.js';
import { loadSkusToAssess } from '../findings/queries.js';

/** Components in use, in SKUs that are not archived. */
const liveComponents = (db) =>
  db
    .selectFrom('components')
    .where('retiredAt', 'is', null)
    // For a join, PostgreSQL reads every SKU once it expects a few thousand components.
    .where(
      (outer) => outer.selectFrom('skus').select('archivedAt').whereRef('skus.id', '=', 'skuId'),
      'is',
      null,
    );

/** For each of these parts that is in use, by its key: one `sku` with its standing, and that `component`. */
export async function partsInUse(db, partKeys, today) {
  const firsts = await selectAll(new Set(partKeys), (keys) =>
    liveComponents(db)
      .select(({ fn }) => ['partKey', fn.min('skuId').as('skuId')])
      .where('partKey', 'in', keys)
      .groupBy('partKey'),
  );
  const skus = await loadSkusToAssess(
    db,
    firsts.map(({ skuId }) => skuId),
    today,
  );
  const byId = new Map(skus.map((sku) => [sku.id, sku]));
  return new Map(
    firsts.map(({ partKey, skuId }) => {
      const sku = byId.get(skuId);
      return [partKey, { sku, component: sku.components.find((one) => one.partKey === partKey) }];
    }),
  );
}

/** A supplier's parts in use: how many, and the keys of the first `most`, those that are owed for first. */
export async function rangeOfSupplier(db, supplierId, most) {
  const parts = liveComponents(db).where('supplierId', '=', supplierId);
  const { count } = await parts
    .select(({ fn }) => fn.count('partKey').distinct().as('count'))
    .executeTakeFirst();
  const rows = await parts
    .select('partKey')
    .groupBy('partKey')
    .orderBy(({ fn }) => fn.count('owedFields'), 'desc')
    .orderBy('partKey')
    .limit(most)
    .execute();
  return { partCount: Number(count), partKeys: rows.map(({ partKey }) => partKey) };
}

/** The keys of all the parts that a supplier supplies now. */
export async function partKeysOfSupplier(db, supplierId) {
  const rows = await liveComponents(db)
    .select('partKey')
    .distinct()
    .where('supplierId', '=', supplierId)
    .execute();
  return rows.map(({ partKey }) => partKey);
}

import { selectAll } from '../../platform/db/helpers.js';

/** One component in use for each of these `supplierCodeOf` that has any, however many it has. */
export async function oneUseOfEach(db, supplierCodes) {
  const parts = await selectAll(supplierCodes, (some) =>
    db
      .selectFrom('partCodes')
      .select((outer) => [
        'supplierCode',
        outer
          .selectFrom('components')
          .select('id')
          .whereRef('components.partKey', '=', 'partCodes.partKey')
          .where('retiredAt', 'is', null)
          .limit(1)
          .as('id'),
      ])
      .where('supplierCode', 'in', some),
  );
  const codes = new Map(parts.map(({ id, supplierCode }) => [id, supplierCode]));
  codes.delete(null);
  const uses = await selectAll(codes.keys(), (ids) =>
    db
      .selectFrom('components')
      .select(['id', 'partKey', 'name as component', 'material'])
      .where('id', 'in', ids),
  );
  return uses.map((use) => ({ ...use, supplierCode: codes.get(use.id) }));
}

/** Every component in use that is this part, with its SKU's code. */
export const usesOf = (db, partKey) =>
  db
    .selectFrom('components')
    .innerJoin('skus', 'skus.id', 'skuId')
    .select(['skus.code as skuCode', 'components.name as component', 'material'])
    .where('partKey', '=', partKey)
    .where('retiredAt', 'is', null)
    .execute();

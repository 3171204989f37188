import { selectAll } from '../../platform/db/helpers.js';

/** One component in use for each of these `supplierCodeOf` that has any, however many it has. */
export const oneUseOfEach = (db, supplierCodes) =>
  selectAll(supplierCodes, (some) =>
    db
      .selectFrom('partCodes')
      .innerJoin('components', (join) =>
        join.on('components.id', '=', (outer) =>
          outer
            .selectFrom('components as use')
            .select('use.id')
            .whereRef('use.partKey', '=', 'partCodes.partKey')
            .where('use.retiredAt', 'is', null)
            .limit(1),
        ),
      )
      .select(['supplierCode', 'partCodes.partKey', 'name as component', 'material'])
      .where('supplierCode', 'in', some),
  );

/** Every component in use that is this part, with its SKU's code. */
export const usesOf = (db, partKey) =>
  db
    .selectFrom('components')
    .innerJoin('skus', 'skus.id', 'skuId')
    .select(['skus.code as skuCode', 'components.name as component', 'material'])
    .where('partKey', '=', partKey)
    .where('retiredAt', 'is', null)
    .execute();

import { matchKey } from '@packaging-tracker/rules/codes';
import { materialKey } from '@packaging-tracker/rules/evidence/coverage';
import { selectAll } from '../../platform/db/helpers.js';

/** What names a part in every SKU, or null for a component that is never shared. */
export const supplierCodeOf = ({ supplierId, partCode }) =>
  supplierId && partCode ? `${supplierId}:${matchKey(partCode)}` : null;

/** A component's part, as evidence that is given today names it. */
export const coveredPart = (component) => ({
  partKey: component.partKey,
  material: supplierCodeOf(component) ? null : materialKey(component),
});

/** The parts that a declaration on a whole pack covers. Null until the pack has any. */
export const coveredPartsOf = (components = []) =>
  components.length === 0
    ? null
    : [...new Map(components.map((one) => [one.partKey, coveredPart(one)])).values()];

/** The keys of the parts that have these `supplierCodeOf`, by that text. */
export async function partKeysByCode(db, supplierCodes) {
  const rows = await selectAll(new Set(supplierCodes), (some) =>
    db.selectFrom('partCodes').selectAll().where('supplierCode', 'in', some),
  );
  return new Map(rows.map(({ supplierCode, partKey }) => [supplierCode, partKey]));
}

/** For each part, by its key, its oldest component in use, or with none in use a retired one. */
export async function firstComponents(db, partKeys) {
  const firsts = await selectAll(new Set(partKeys), (keys) =>
    db
      .selectFrom('components')
      .select(({ fn }) => [
        fn.min('id').filterWhere('retiredAt', 'is', null).as('inUse'),
        fn.max('id').as('latest'),
      ])
      .where('partKey', 'in', keys)
      .groupBy('partKey'),
  );
  const rows = await selectAll(
    firsts.map(({ inUse, latest }) => inUse ?? latest),
    (ids) => db.selectFrom('components').selectAll().where('id', 'in', ids),
  );
  return new Map(rows.map((row) => [row.partKey, row]));
}

const componentsInUse = (db) => db.selectFrom('components').where('retiredAt', 'is', null);

/** The ids of the SKUs, archived ones too, that use these parts. */
export async function skuIdsUsing(db, partKeys) {
  const rows = await selectAll(partKeys, (keys) =>
    componentsInUse(db).select('skuId').where('partKey', 'in', keys),
  );
  return rows.map(({ skuId }) => skuId);
}

/** False only when the part is in use, and every pack with it, archived or not, is known not to touch food. */
export async function partMayTouchFood(db, partKey) {
  const packs = componentsInUse(db)
    .innerJoin('skus', 'skus.id', 'skuId')
    .select('skuId')
    .where('partKey', '=', partKey)
    .limit(1);
  const forFood = packs.where((is) => is('foodContact', 'is', null).or('foodContact', '=', 1));
  return Boolean(await forFood.executeTakeFirst()) || !(await packs.executeTakeFirst());
}

/**
 * For each `{ componentId, partKey }`, the components that stand for that part now: one of its own,
 * and that component too if it has since lost its code and become a part by itself.
 */
export async function partsToday(db, uses) {
  const firsts = await firstComponents(
    db,
    uses.map(({ partKey }) => partKey),
  );
  const rows = await selectAll(
    uses.map(({ componentId }) => componentId),
    (ids) => componentsInUse(db).selectAll().where('id', 'in', ids),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return uses.map(({ componentId, partKey }) => {
    const [part, now] = [firsts.get(partKey), byId.get(componentId)];
    const asItWas = now && {
      supplierId: now.supplierId ?? now.formerSupplierId,
      partCode: now.partCode ?? now.formerCode,
    };
    const isSplitOff =
      now &&
      now.partKey !== partKey &&
      supplierCodeOf(part) &&
      supplierCodeOf(asItWas) === supplierCodeOf(part);
    return isSplitOff ? [part, now] : [part];
  });
}

import { matchKey } from '@packaging-tracker/rules/codes';
import { chunksOf, insertAll, upsertAll } from '../../platform/db/helpers.js';
import { pairComponents, sharedPartKey } from './pair-components.js';
import { suppliedByPart } from '../parts/values.js';
import { planSku } from './plan-sku.js';
import { componentsBySku, readSku, skusByCode } from './queries.js';
import { saveSuppliers } from '../suppliers.js';

/** A record may give only a part's supplier or only its code, and keep the other as stored. */
const partKeysNamedBy = ({ components = [] }, stored) =>
  pairComponents(components, stored).pairs.flatMap(
    ([component, before]) =>
      sharedPartKey({
        supplierId: component.supplierId ?? before?.supplierId,
        partCode: component.partCode ?? before?.partCode,
      }) ?? [],
  );

async function startBatch(trx, skus, records, { keptSupplied }) {
  const stored = await componentsBySku(
    trx,
    Array.from(skus.values(), ({ id }) => id),
  );
  const storedOf = ({ code }) => stored.get(skus.get(matchKey(code))?.id) ?? [];
  const partKeys = new Set([
    ...[...stored.values()].flat().map(({ partKey }) => partKey),
    ...records.flatMap((record) => partKeysNamedBy(record, storedOf(record))),
  ]);
  return {
    stored,
    keptSupplied,
    supplied: await suppliedByPart(trx, partKeys),
    skus: [],
    components: [],
    retiredIds: [],
    gtins: [],
    staleGtinSkuIds: [],
  };
}

async function writeBatch({ trx, now }, batch) {
  await upsertAll(trx, 'skus', batch.skus, ['id']);
  await upsertAll(trx, 'components', batch.components, ['id']);
  for (const ids of chunksOf(batch.retiredIds)) {
    await trx.updateTable('components').set({ retiredAt: now }).where('id', 'in', ids).execute();
  }
  for (const ids of chunksOf(batch.staleGtinSkuIds)) {
    await trx.deleteFrom('skuGtins').where('skuId', 'in', ids).execute();
  }
  await insertAll(trx, 'skuGtins', batch.gtins);
}

async function saveBatch(change, records, result, onChange) {
  const codes = records.map(({ code }) => code);
  const skus = await skusByCode(change.trx, change.workspaceId, codes);
  const batch = await startBatch(change.trx, skus, records, result);
  for (const record of records) {
    const row = skus.get(matchKey(record.code));
    if (row?.archivedAt) result.archivedCodes.push(row.code);
    const difference = planSku(change, record, row && readSku(row), batch);
    if (difference) onChange?.(difference);
    result[difference ? (row ? 'updated' : 'created') : 'unchanged'] += 1;
  }
  await writeBatch(change, batch);
  const uses = batch.components.filter(({ partKey }) => batch.supplied.has(partKey));
  for (const partsUsed of change.context.hooks.suppliedPartsUsed) await partsUsed(change, uses);
  await change.flush();
}

/**
 * Adds and updates SKUs from checked records with distinct codes. A value that is undefined stays
 * as it is, and null clears it. A record is `{ code, components? }` with the values that plan-sku.js
 * and plan-components.js list, and a component has
 * `supplier: { name, contactEmail?, language? }` in place of `supplierId`.
 * An archived SKU takes its new values and stays archived.
 *
 * `onChange` hears of each SKU that differs, and `onProgress(done, total)` of each batch.
 */
export async function saveSkus(change, records, { onChange, onProgress } = {}) {
  const named = new Set();
  for (const { components = [] } of records) {
    for (const { supplier } of components) if (supplier) named.add(supplier);
  }
  const { byName, changedSuppliers } = await saveSuppliers(change, named);
  const ids = new Map(Array.from(named, (one) => [one, byName.get(matchKey(one.name)).id]));
  const withSupplierId = (component) => ({
    ...component,
    supplierId: component.supplier && ids.get(component.supplier),
  });
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const result = { ...counts, keptSupplied: [], archivedCodes: [], changedSuppliers };
  for (const chunk of chunksOf(records)) {
    const linked = chunk.map((record) => ({
      ...record,
      components: record.components?.map(withSupplierId),
    }));
    await saveBatch(change, linked, result, onChange);
    onProgress?.(result.created + result.updated + result.unchanged, records.length);
  }
  return result;
}

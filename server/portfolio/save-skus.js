import { matchKey } from '@packaging-tracker/rules/codes';
import { chunksOf, insertAll, upsertAll } from '../platform/db/helpers.js';
import { InputError } from '../platform/errors.js';
import { newId } from '../platform/ids.js';
import { pairComponents, sharedPartKey } from './pair-components.js';
import { stillMissing, suppliedByPart } from './part-values.js';
import { componentsBySku, readSku } from './sku-rows.js';
import { saveSuppliers } from './suppliers.js';

const SKU_DEFAULTS = {
  name: null,
  grade: null,
  markets: [],
  docState: 'missing',
  docValidUntil: null,
  gtins: [],
  qrPayload: null,
  foodContact: null,
};
const COMPONENT_DEFAULTS = {
  name: null,
  material: null,
  partCode: null,
  supplierId: null,
  materialCategory: null,
  weightG: null,
  quantity: null,
  weightShare: null,
  missingFields: [],
};

const same = (a, b) => a === b || (Array.isArray(a) && JSON.stringify(a) === JSON.stringify(b));

/** The values after applying `incoming` to `before`, and which of them differ. */
function merge(defaults, before, incoming) {
  const values = {};
  const changes = {};
  for (const field in defaults) {
    const from = before ? before[field] : defaults[field];
    values[field] = incoming[field] === undefined ? from : (incoming[field] ?? defaults[field]);
    if (!same(from, values[field])) changes[field] = { from, to: values[field] };
  }
  return { values, changes };
}

function planComponents(change, skuId, incoming, stored, batch) {
  const { pairs, retired } = pairComponents(incoming, stored);
  const detail = { added: [], changed: [], removed: retired.map(({ name }) => name) };
  batch.retiredIds.push(...retired.map(({ id }) => id));
  pairs.forEach(([component, before], position) => {
    const { values, changes } = merge(COMPONENT_DEFAULTS, before, component);
    const id = before?.id ?? newId();
    const partKey = sharedPartKey(values) ?? id;
    const supplied = batch.supplied.get(partKey);
    const missing = stillMissing(values.missingFields, supplied);
    for (const field of values.missingFields) {
      if (!missing.includes(field))
        batch.keptSupplied.push({ skuId, component: values.name, field });
    }
    if (before && same(missing, before.missingFields)) delete changes.missingFields;
    if (before && before.position === position && Object.keys(changes).length === 0) return;
    // What an answer supplied stays listed, so that rejecting the answer reopens the gap.
    const answered =
      before?.listedFields.filter((field) => !before.missingFields.includes(field)) ?? [];
    detail[before ? 'changed' : 'added'].push(values.name);
    batch.components.push({
      ...values,
      id,
      workspaceId: change.workspaceId,
      skuId,
      position,
      partKey,
      listedFields: JSON.stringify([...new Set([...values.missingFields, ...answered])]),
      missingFields: JSON.stringify(missing),
    });
  });
  return Object.values(detail).some((names) => names.length > 0) ? detail : null;
}

function planSku(change, record, before, batch) {
  const id = before?.id ?? newId();
  const code = before?.code ?? record.code;
  const qrPayload = record.qrPayload === code ? null : record.qrPayload;
  const { values, changes } = merge(SKU_DEFAULTS, before, { ...record, qrPayload });
  if (!values.name) throw new InputError(`SKU ${code} needs a name.`);
  const components =
    record.components &&
    planComponents(change, id, record.components, batch.stored.get(id) ?? [], batch);
  const differs = Object.keys(changes).length > 0;
  if (before && !differs && !components) return 'unchanged';

  change.touch([id]);
  if (!before) change.record(id, 'sku_created');
  if (before && differs) change.record(id, 'sku_changed', { changes });
  if (before && components) change.record(id, 'components_changed', components);
  const { workspaceId, revision, now: updatedAt } = change;
  batch.skus.push({
    ...values,
    id,
    workspaceId,
    code,
    codeKey: matchKey(code),
    markets: JSON.stringify(values.markets),
    gtins: JSON.stringify(values.gtins),
    foodContact: values.foodContact === null ? null : Number(values.foodContact),
    revision,
    updatedAt,
  });
  if (changes.gtins) {
    if (before) batch.staleGtinSkuIds.push(id);
    batch.gtins.push(...values.gtins.map((gtin) => ({ skuId: id, gtin, workspaceId })));
  }
  return before ? 'updated' : 'created';
}

async function saveBatch(change, records, result) {
  const { trx, workspaceId } = change;
  const rows = await trx
    .selectFrom('skus')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(
      'codeKey',
      'in',
      records.map(({ code }) => matchKey(code)),
    )
    .execute();
  const byCode = new Map(rows.map((row) => [row.codeKey, readSku(row)]));
  const stored = await componentsBySku(
    trx,
    rows.map(({ id }) => id),
  );
  const partKeys = new Set([
    ...[...stored.values()].flat().map(({ partKey }) => partKey),
    ...records.flatMap(({ components = [] }) => components.map(sharedPartKey).filter(Boolean)),
  ]);
  const batch = {
    stored,
    supplied: await suppliedByPart(trx, partKeys),
    keptSupplied: result.keptSupplied,
    skus: [],
    components: [],
    retiredIds: [],
    gtins: [],
    staleGtinSkuIds: [],
  };
  for (const record of records)
    result[planSku(change, record, byCode.get(matchKey(record.code)), batch)] += 1;

  await upsertAll(trx, 'skus', batch.skus, ['id']);
  await upsertAll(trx, 'components', batch.components, ['id']);
  for (const ids of chunksOf(batch.retiredIds)) {
    await trx
      .updateTable('components')
      .set({ retiredAt: change.now })
      .where('id', 'in', ids)
      .execute();
  }
  for (const ids of chunksOf(batch.staleGtinSkuIds))
    await trx.deleteFrom('skuGtins').where('skuId', 'in', ids).execute();
  await insertAll(trx, 'skuGtins', batch.gtins);
  await change.flush();
}

/**
 * Adds and updates SKUs from checked records with distinct codes. A value that is undefined stays
 * as it is, and null clears it. A record is `{ code, components?, ...SKU_DEFAULTS' keys }`, and a
 * component has COMPONENT_DEFAULTS' keys, with `supplier: { name, contactEmail?, language? }` in
 * place of `supplierId`.
 */
export async function saveSkus(change, records) {
  const named = records.flatMap(({ components = [] }) =>
    components.map((part) => part.supplier).filter(Boolean),
  );
  const suppliers = await saveSuppliers(change, named);
  const withSupplierId = ({ supplier, ...component }) => ({
    ...component,
    supplierId: supplier && suppliers.get(matchKey(supplier.name)).id,
  });
  const result = { created: 0, updated: 0, unchanged: 0, keptSupplied: [] };
  for (const chunk of chunksOf(records)) {
    const linked = chunk.map((record) => ({
      ...record,
      components: record.components?.map(withSupplierId),
    }));
    await saveBatch(change, linked, result);
  }
  return result;
}

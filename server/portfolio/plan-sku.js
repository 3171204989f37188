import { matchKey } from '@packaging-tracker/rules/codes';
import { newId } from '../platform/ids.js';
import { mergeValues, sameValue } from './merge-values.js';
import { pairComponents, sharedPartKey } from './pair-components.js';
import { stillMissing } from './part-values.js';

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

const hasKeys = (object) => Object.keys(object).length > 0;

function planComponents({ workspaceId }, { id: skuId, code }, incoming, batch) {
  const { pairs, retired } = pairComponents(incoming, batch.stored.get(skuId) ?? []);
  const detail = { added: [], changed: [], removed: retired.map(({ name }) => name) };
  const moved = [];
  batch.retiredIds.push(...retired.map(({ id }) => id));
  pairs.forEach(([component, before], position) => {
    const { values, changes } = mergeValues(COMPONENT_DEFAULTS, before, component);
    const id = before?.id ?? newId();
    const partKey = sharedPartKey(values) ?? id;
    const missing = stillMissing(values.missingFields, batch.supplied.get(partKey));
    for (const field of values.missingFields) {
      if (!missing.includes(field))
        batch.keptSupplied.push({ code, component: values.name, field });
    }
    // What an answer supplied stays listed, so that rejecting the answer reopens the gap.
    const answered = before?.listedFields.filter((field) => !before.missingFields.includes(field));
    const listed = before
      ? [...new Set([...values.missingFields, ...answered])]
      : values.missingFields;
    if (before && sameValue(missing, before.missingFields)) delete changes.missingFields;

    if (!before) detail.added.push(values.name);
    else if (hasKeys(changes)) detail.changed.push(values.name);
    else if (before.position !== position) moved.push(values.name);
    else if (sameValue(listed, before.listedFields)) return;
    batch.components.push(
      Object.assign(values, {
        id,
        workspaceId,
        skuId,
        position,
        partKey,
        listedFields: JSON.stringify(listed),
        missingFields: JSON.stringify(missing),
      }),
    );
  });
  if (Object.values(detail).some(hasKeys)) return detail;
  return moved.length > 0 ? { ...detail, changed: moved } : null;
}

/**
 * Works out what a record changes in a stored SKU, and adds the rows to write to `batch`. Gives
 * `{ code, isNew, changes, components }`, or null when nothing differs.
 */
export function planSku(change, record, before, batch) {
  const id = before?.id ?? newId();
  const code = before?.code ?? record.code;
  const qrPayload = record.qrPayload === code ? null : record.qrPayload;
  const { values, changes } = mergeValues(SKU_DEFAULTS, before, { ...record, qrPayload });
  const components =
    record.components && planComponents(change, { id, code }, record.components, batch);
  if (before && !hasKeys(changes) && !components) return null;

  change.touch([id]);
  if (!before) change.record(id, 'sku_created');
  if (before && hasKeys(changes)) change.record(id, 'sku_changed', { changes });
  if (before && components) change.record(id, 'components_changed', components);
  const { workspaceId, revision, now: updatedAt } = change;
  if (changes.gtins) {
    if (before) batch.staleGtinSkuIds.push(id);
    batch.gtins.push(...values.gtins.map((gtin) => ({ skuId: id, gtin, workspaceId })));
  }
  batch.skus.push(
    Object.assign(values, {
      id,
      workspaceId,
      code,
      codeKey: matchKey(code),
      markets: JSON.stringify(values.markets),
      gtins: JSON.stringify(values.gtins),
      foodContact: values.foodContact === null ? null : Number(values.foodContact),
      revision,
      updatedAt,
    }),
  );
  return { code, isNew: !before, changes, components };
}

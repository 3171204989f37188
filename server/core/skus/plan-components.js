import { newId } from '../../platform/ids.js';
import { isEmpty, mergeValues, sameValue } from './merge-values.js';
import { pairComponents, sharedPartKey } from './pair-components.js';
import { stillMissing } from '../parts/values.js';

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

/** Another supplier's part is another part: what the last one declared does not cover it. */
function partKeyOf(values, before, id) {
  const shared = sharedPartKey(values);
  if (shared) return shared;
  if (!before || sharedPartKey(before)) return id;
  const suppliers = [before.supplierId, values.supplierId];
  return suppliers.every(Boolean) && suppliers[0] !== suppliers[1] ? newId() : before.partKey;
}

/** The fields that the company lacks for the part, whether or not an answer has supplied them. */
function listedFieldsOf(component, values, before, partKey) {
  if (!before) return values.missingFields;
  if (component.missingFields === undefined) return before.listedFields;
  if (before.partKey !== partKey) return values.missingFields;
  // What an answer supplied stays listed, so that rejecting the answer reopens the gap.
  const answered = before.listedFields.filter((field) => !before.missingFields.includes(field));
  return [...new Set([...values.missingFields, ...answered])];
}

/** A retired copy keeps the earlier part's requests and answers in the SKU's history. */
function keepEarlierPart(row, before, batch) {
  const id = newId();
  const { values } = mergeValues(COMPONENT_DEFAULTS, before, {});
  batch.components.push({ ...row, ...values, id, partKey: before.partKey, missingFields: '[]' });
  batch.retiredIds.push(id);
}

/**
 * Adds to `batch` the rows that make `incoming` a SKU's components. Gives the names that are
 * `{ added, changed, removed }`, or null when nothing differs.
 */
export function planComponents({ workspaceId }, { id: skuId, code }, incoming, batch) {
  const { pairs, retired } = pairComponents(incoming, batch.stored.get(skuId) ?? []);
  const detail = { added: [], changed: [], removed: retired.map(({ name }) => name) };
  const moved = [];
  batch.retiredIds.push(...retired.map(({ id }) => id));
  pairs.forEach(([component, before], position) => {
    const { values, changes } = mergeValues(COMPONENT_DEFAULTS, before, component);
    const id = before?.id ?? newId();
    const partKey = partKeyOf(values, before, id);
    const listed = listedFieldsOf(component, values, before, partKey);
    const missing = stillMissing(listed, batch.supplied.get(partKey));
    for (const field of values.missingFields) {
      if (!missing.includes(field))
        batch.keptSupplied.push({ code, component: values.name, field });
    }
    if (before && sameValue(missing, before.missingFields)) delete changes.missingFields;

    if (!before) detail.added.push(values.name);
    else if (!isEmpty(changes)) detail.changed.push(values.name);
    else if (before.position !== position) moved.push(values.name);
    else if (sameValue(listed, before.listedFields)) return;
    const row = Object.assign(values, {
      id,
      workspaceId,
      skuId,
      position,
      partKey,
      listedFields: JSON.stringify(listed),
      missingFields: JSON.stringify(missing),
    });
    batch.components.push(row);
    if (before && before.partKey !== partKey) keepEarlierPart(row, before, batch);
  });
  if (!Object.values(detail).every(isEmpty)) return detail;
  return moved.length > 0 ? { ...detail, changed: moved } : null;
}

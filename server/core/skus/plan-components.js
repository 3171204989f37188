import { mayTouchFood } from '@packaging-tracker/rules/evidence/coverage';
import { newId } from '../../platform/ids.js';
import { gapColumnsWithoutEvidence } from '../parts/gap-columns.js';
import { isAnotherPart } from '../parts/place-parts.js';
import { supplierCodeOf } from '../parts/queries.js';
import { isEmpty, mergeValues, sameValue } from './merge-values.js';
import { pairComponents } from './pair-components.js';

const COMPONENT_DEFAULTS = {
  name: null,
  material: null,
  partCode: null,
  supplierId: null,
  materialCategory: null,
  weightG: null,
  quantity: null,
  weightShare: null,
  packagingLevel: null,
};

const IDENTIFYING = ['material', 'partCode', 'supplierId'];

/** The fields that the company says it lacks for the part, whether or not evidence has come since. */
function listedFieldsOf({ missingFields: typed }, before, isSamePart) {
  if (typed === undefined) return before?.listedFields ?? [];
  if (!isSamePart) return typed ?? [];
  // What evidence has closed stays listed, so that the gap reopens if that evidence goes.
  const closed = before.listedFields.filter((field) => !before.missingFields.includes(field));
  return [...new Set([...(typed ?? []), ...closed])];
}

/** The row to store. Its gaps are worked out when its SKU is assessed, and `samePart` is its past. */
const rowOf = (values, place, listedFields, samePart) =>
  Object.assign(values, place, {
    partKey: samePart?.partKey ?? null,
    formerSupplierId:
      (!values.supplierId && (samePart?.supplierId ?? samePart?.formerSupplierId)) || null,
    formerCode: (!values.partCode && (samePart?.partCode ?? samePart?.formerCode)) || null,
    listedFields: JSON.stringify(listedFields),
    missingFields: '[]',
    owedFields: null,
  });

/** A retired copy keeps the earlier part's requests, answers and papers in the SKU's history. */
function keepEarlierPart(before, batch) {
  const { id, workspaceId, skuId, position } = { ...before, id: newId() };
  const { values } = mergeValues(COMPONENT_DEFAULTS, before, {});
  batch.components.push(rowOf(values, { id, workspaceId, skuId, position }, [], before));
  batch.retiredIds.push(id);
}

/**
 * Adds to `batch` the rows that make `incoming` a SKU's components. Gives the names that are
 * `{ added, changed, removed }`, or null when nothing differs.
 */
export function planComponents({ workspaceId }, sku, incoming, batch) {
  const { id: skuId, code: skuCode } = sku;
  const all = batch.stored.get(skuId) ?? [];
  const stored = all.filter(({ retiredAt }) => !retiredAt);
  const { pairs, retired } = pairComponents(incoming, stored);
  const past = {
    retired: all.filter(({ retiredAt }) => retiredAt),
    takenKeys: new Set(stored.map(({ partKey }) => partKey)),
  };
  const detail = { added: [], changed: [], removed: retired.map(({ name }) => name) };
  const moved = [];
  batch.retiredIds.push(...retired.map(({ id }) => id));
  let isRebuilt = retired.length > 0;

  function plan([component, before], position) {
    const { values, changes } = mergeValues(COMPONENT_DEFAULTS, before, component);
    const samePart = before && !isAnotherPart(before, values) ? before : null;
    const listed = listedFieldsOf(component, before, Boolean(samePart));
    if (!before) detail.added.push(values.name);
    else if (!isEmpty(changes) || !sameValue(listed, before.listedFields))
      detail.changed.push(values.name);
    else if (before.position !== position) moved.push(values.name);
    else return before;

    const row = rowOf(
      values,
      { id: before?.id ?? newId(), workspaceId, skuId, position },
      listed,
      samePart,
    );
    if (!before) Object.assign(row, gapColumnsWithoutEvidence(listed, sku));
    batch.components.push(row);
    isRebuilt ||= !before || IDENTIFYING.some((field) => field in changes);
    if (samePart && supplierCodeOf(before) === supplierCodeOf(row)) return row;
    batch.placements.push({ row, before: samePart, ...past });
    if (before && (!samePart || supplierCodeOf(before))) keepEarlierPart(before, batch);
    return row;
  }

  pairs.forEach((pair, position) => {
    const component = plan(pair, position);
    const [{ results, missingFields: typed }] = pair;
    if (results)
      batch.results.push({ component, skuCode, mayTouchFood: mayTouchFood(sku), results });
    if (typed?.length > 0) batch.typedGaps.push({ component, skuCode, typed });
  });
  if (isRebuilt) batch.rebuiltIds.add(skuId);
  if (!Object.values(detail).every(isEmpty)) return detail;
  return moved.length > 0 ? { ...detail, changed: moved } : null;
}

import { progressAgainst, STAGE_COUNTS, stageOf } from './asking.js';

export const NO_PARTS = Object.fromEntries(Object.values(STAGE_COUNTS).map((name) => [name, 0]));

const owedOf = (component) => component.owedFields ?? component.missingFields;

/**
 * In one walk: the `progress` of each asked part that is still owed something, by its key, and the
 * ids of the `suppliersToAsk`.
 */
export function surveyAsking(skus, partProgress = {}) {
  const asked = new Map(Object.entries(partProgress).filter(([, progress]) => progress));
  const owedFields = new Map(Array.from(asked.keys(), (partKey) => [partKey, new Set()]));
  const suppliersToAsk = new Set();
  for (const { components } of skus) {
    for (const part of components) {
      if (owedOf(part).length === 0) continue;
      const fields = asked.size > 0 && owedFields.get(part.partKey);
      if (fields) for (const field of owedOf(part)) fields.add(field);
      else if (part.supplierId) suppliersToAsk.add(part.supplierId);
    }
  }
  const progress = new Map();
  for (const [partKey, fields] of owedFields)
    if (fields.size > 0) progress.set(partKey, progressAgainst(asked.get(partKey), [...fields]));
  return { progress, suppliersToAsk };
}

/** How many of the parts that each supplier owes something for are at each stage, by supplier id. */
export function countBySupplier({ skus, progressOf }) {
  const parts = skus.flatMap(({ components }) => components);
  const owed = parts.filter((part) => part.supplierId && owedOf(part).length > 0);
  const counts = new Map();
  for (const [partKey, supplierId] of new Map(
    owed.map((part) => [part.partKey, part.supplierId]),
  )) {
    if (!counts.has(supplierId)) counts.set(supplierId, { ...NO_PARTS });
    counts.get(supplierId)[STAGE_COUNTS[stageOf(progressOf(partKey))]] += 1;
  }
  return counts;
}

import { progressAgainst, STAGE_COUNTS, stageOf } from './asking.js';

export const NO_PARTS = Object.fromEntries(Object.values(STAGE_COUNTS).map((name) => [name, 0]));

/** Each part for which something is owed, by its key: `{ supplierId, progress }`. */
export function owedParts({ skus, partProgress = {} }) {
  const parts = new Map();
  const fieldsOfAsked = new Map(Object.keys(partProgress).map((partKey) => [partKey, new Set()]));
  for (const { components } of skus) {
    for (const { partKey, supplierId, missingFields, owedFields = missingFields } of components) {
      if (owedFields.length === 0) continue;
      if (!parts.has(partKey)) parts.set(partKey, { supplierId, progress: null });
      const fields = fieldsOfAsked.get(partKey);
      if (fields) for (const field of owedFields) fields.add(field);
    }
  }
  for (const [partKey, fields] of fieldsOfAsked)
    if (parts.has(partKey) && partProgress[partKey])
      parts.get(partKey).progress = progressAgainst(partProgress[partKey], [...fields]);
  return parts;
}

/** How many of each supplier's `owedParts` are at each stage, by supplier id. */
export function countBySupplier(parts) {
  const counts = new Map();
  for (const { supplierId, progress } of parts.values()) {
    if (!supplierId) continue;
    if (!counts.has(supplierId)) counts.set(supplierId, { ...NO_PARTS });
    counts.get(supplierId)[STAGE_COUNTS[stageOf(progress)]] += 1;
  }
  return counts;
}

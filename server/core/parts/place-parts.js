import { matchKey } from '@packaging-tracker/rules/codes';
import { materialKey } from '@packaging-tracker/rules/evidence/coverage';
import { insertAll } from '../../platform/db/helpers.js';
import { newId } from '../../platform/ids.js';
import { meansNoValue } from '../../platform/tables/placeholders.js';
import { mergeParts, renameMaterial, splitPart } from './carry-evidence.js';
import { partKeysByCode, supplierCodeOf } from './queries.js';

// Fits no part, so evidence that names it waits for a reviewer.
const UNCONFIRMED_MATERIAL = '(unconfirmed)';

const differ = (one, other) => Boolean(one && other) && matchKey(one) !== matchKey(other);

/** Another supplier or code is another part, even if a sheet in between named none. */
export const isAnotherPart = (before, values) =>
  differ(before.supplierId ?? before.formerSupplierId, values.supplierId) ||
  differ(before.partCode ?? before.formerCode, values.partCode);

const wording = ({ name, material, supplierId, partCode }) =>
  [name, material, supplierId, partCode].map((text) => matchKey(text ?? '')).join('\n');

/** A part with no code is found again among those that its SKU used before. */
function earlierPartKey(row, retired, takenKeys) {
  const wasShared = ({ partKey }) =>
    retired.some((one) => one.partKey === partKey && supplierCodeOf(one));
  const earlier = retired.findLast(
    (one) => wording(one) === wording(row) && !takenKeys.has(one.partKey) && !wasShared(one),
  );
  if (earlier) takenKeys.add(earlier.partKey);
  return earlier?.partKey;
}

/** What must happen to the evidence of a part that gains or loses its code. */
function carrying(change, row, before) {
  const { skuId, partKey } = row;
  if (supplierCodeOf(before)) {
    const rename = (material) => material ?? materialKey(before);
    // A stored code such as FALSE may have joined unlike parts, and the evidence be another's.
    const renameOwn = meansNoValue(before.partCode) ? () => UNCONFIRMED_MATERIAL : rename;
    const move = { skuId, from: before.partKey, to: partKey };
    return () => splitPart(change, { ...move, rename: renameOwn, renameInPack: rename });
  }
  // From now on the code says what the part is, so evidence that counts today needs no material.
  const rename = (material) => (material === materialKey(row) ? null : material);
  return partKey === before.partKey
    ? () => renameMaterial(change, { skuId, partKey, rename })
    : () => mergeParts(change, before.partKey, partKey, { skuIds: [skuId], rename });
}

/**
 * Sets the `partKey` of component rows whose part is not simply the one they had. Each placement is
 * `{ row, before, retired, takenKeys }`: `before` is the stored component if it is the same part.
 * Gives the `newKeys`, and `carryEvidence()`, to call once the rows are stored.
 */
export async function placeParts(change, placements) {
  const codes = placements.map(({ row }) => supplierCodeOf(row)).filter(Boolean);
  const keysByCode = await partKeysByCode(change.trx, codes);
  const [newCodes, newKeys, carries] = [[], new Set(), []];
  function newKey() {
    const key = newId();
    newKeys.add(key);
    return key;
  }
  for (const { row, before, retired, takenKeys } of placements) {
    const supplierCode = supplierCodeOf(row);
    if (supplierCode && !keysByCode.has(supplierCode)) {
      const partKey = before?.partKey ?? newKey();
      keysByCode.set(supplierCode, partKey);
      newCodes.push({ supplierCode, supplierId: row.supplierId, partKey });
    }
    if (supplierCode) row.partKey = keysByCode.get(supplierCode);
    else row.partKey = (!before && earlierPartKey(row, retired, takenKeys)) || newKey();
    if (!before) continue;
    newKeys.delete(row.partKey);
    carries.push(carrying(change, row, before));
  }
  await insertAll(change.trx, 'partCodes', newCodes);
  return {
    newKeys,
    async carryEvidence() {
      for (const carry of carries) await carry();
    },
  };
}

import { gapsOfParts } from '../core/parts/gaps.js';
import { partKeysOwedBy, partsOwing } from '../core/parts/owed.js';
import { selectAll } from '../platform/db/helpers.js';
import { stateIsOpen } from './rows.js';

/** The parts for which a supplier owes something and has no request open or answer in review. */
export async function owedPartKeys(db, supplierId) {
  const partKeys = await partKeysOwedBy(db, supplierId);
  const live = await selectAll(partKeys, (keys) =>
    db
      .selectFrom('requests')
      .select(['id', 'partKey', 'review'])
      .where('partKey', 'in', keys)
      .where('supplierId', '=', supplierId)
      .where((is) => is.or([stateIsOpen, is('review', '=', 'pending')])),
  );
  const asked = new Set(live.map(({ partKey }) => partKey));
  return {
    unasked: partKeys.filter((partKey) => !asked.has(partKey)),
    openRequestId: live.find(({ review }) => !review)?.id,
  };
}

/**
 * Those of these requests that still want something, each with only those `fields`: what is owed,
 * and what was asked for though it was not.
 */
export async function stillNeeded(db, requests) {
  const parts = await partsOwing(
    db,
    requests.map(({ partKey }) => partKey),
  );
  const owed = new Map(parts.map(({ partKey, fields }) => [partKey, fields]));
  return requests
    .map((request) => ({
      ...request,
      fields: request.fields.filter(
        (field) =>
          request.extraFields.includes(field) || owed.get(request.partKey)?.includes(field),
      ),
    }))
    .filter(({ fields }) => fields.length > 0);
}

/** Gives a function from part key to the number of SKUs that its gap holds back. */
export async function loadSkuCounts(db, partKeys) {
  const gaps = await gapsOfParts(db, partKeys);
  return (partKey) => gaps.get(partKey)?.skuCount ?? 0;
}

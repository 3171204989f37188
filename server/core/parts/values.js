import { chunksOf, groupBy, insertAll, selectAll } from '../../platform/db/helpers.js';

/** What accepted answers have supplied, oldest first, by part key. */
export async function suppliedByPart(db, partKeys) {
  const rows = await selectAll(partKeys, (keys) =>
    db.selectFrom('partValues').selectAll().where('partKey', 'in', keys).orderBy('suppliedAt'),
  );
  return groupBy(
    rows.map((row) => ({ ...row, value: JSON.parse(row.value) })),
    (row) => row.partKey,
  );
}

export const stillMissing = (listedFields, supplied = []) =>
  listedFields.filter((listed) => !supplied.some(({ field }) => field === listed));

/** A component's weight: its supplier's accepted figure, where the company's own was lacking. */
export function weightInForce({ weightG, listedFields }, supplied = []) {
  const stated = supplied.findLast(({ field }) => field === 'weight')?.value.measures?.[0].value;
  return stated && (weightG === null || listedFields.includes('weight')) ? stated : weightG;
}

async function refreshGaps(change, partKey) {
  const { trx } = change;
  const supplied = (await suppliedByPart(trx, [partKey])).get(partKey);
  const components = await trx
    .selectFrom('components')
    .select(['id', 'skuId', 'listedFields'])
    .where('partKey', '=', partKey)
    .where('retiredAt', 'is', null)
    .execute();
  for (const [listed, alike] of groupBy(components, (component) => component.listedFields)) {
    const missingFields = JSON.stringify(stillMissing(JSON.parse(listed), supplied));
    for (const ids of chunksOf(alike.map(({ id }) => id))) {
      await trx.updateTable('components').set({ missingFields }).where('id', 'in', ids).execute();
    }
  }
  const skuIds = [...new Set(components.map(({ skuId }) => skuId))];
  change.touch(skuIds);
  return skuIds;
}

/** Writes `{ field: value }` to a part and closes those gaps. Gives the ids of the SKUs that use it. */
export async function supplyPartFields(change, { partKey, requestId, values }) {
  const { workspaceId, now: suppliedAt } = change;
  const rows = Object.entries(values).map(([field, value]) => ({
    partKey,
    field,
    requestId,
    workspaceId,
    value: JSON.stringify(value),
    suppliedAt,
  }));
  await insertAll(change.trx, 'partValues', rows);
  return refreshGaps(change, partKey);
}

/** Takes back what one request supplied, which reopens those gaps. Gives the SKUs' ids. */
export async function withdrawPartFields(change, { partKey, requestId }) {
  await change.trx
    .deleteFrom('partValues')
    .where('partKey', '=', partKey)
    .where('requestId', '=', requestId)
    .execute();
  return refreshGaps(change, partKey);
}

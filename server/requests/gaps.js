import { sql } from 'kysely';
import { loadPartSteps } from '../core/findings/queries.js';
import { groupBy, selectAll } from '../platform/db/helpers.js';
import { notFound } from '../platform/errors.js';
import { stateIsOpen } from './rows.js';

const liveComponents = (db) =>
  db.selectFrom('components').innerJoin('skus', 'skus.id', 'skuId').where('archivedAt', 'is', null);

const componentsWithGap = (db) =>
  liveComponents(db).where(sql`"missingFields" <> '[]' and "retiredAt" is null`);

const PART_COLUMNS = [
  'components.id as componentId',
  'skuId',
  'partKey',
  'components.name as partName',
  'partCode',
  'missingFields',
];

const fieldsOf = (lists) => [...new Set(lists.flatMap((list) => JSON.parse(list)))];

/** Steps from one distinct list to the next, so a part in 100,000 SKUs costs no more than in two. */
async function gapListsOf(db, partKey, after = '') {
  const next = await componentsWithGap(db)
    .select('missingFields')
    .where('partKey', '=', partKey)
    .where('missingFields', '>', after)
    .orderBy('missingFields')
    .limit(1)
    .executeTakeFirst();
  return next ? [next.missingFields, ...(await gapListsOf(db, partKey, next.missingFields))] : [];
}

/** A component's part. Its `fields` are all that any SKU lacks for it, or none if this one lacks none. */
export async function requirePart(db, workspaceId, componentId) {
  const row = await liveComponents(db)
    .select([...PART_COLUMNS, 'material', 'supplierId'])
    .where('components.id', '=', componentId)
    .where('components.workspaceId', '=', workspaceId)
    .where('retiredAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw notFound();
  const lists =
    row.missingFields === '[]' ? [] : [row.missingFields, ...(await gapListsOf(db, row.partKey))];
  return { ...row, fields: fieldsOf(lists) };
}

/** The parts for which a supplier owes something and has no request open or answer in review. */
export async function owedPartKeys(db, supplierId) {
  const parts = [];
  for (let after = ''; ; after = parts.at(-1).partKey) {
    const page = await componentsWithGap(db)
      .select('partKey')
      .where('supplierId', '=', supplierId)
      .where('partKey', '>', after)
      .orderBy('partKey')
      .limit(200)
      .execute();
    if (page.length === 0) break;
    parts.push(...page);
  }
  const partKeys = [...new Set(parts.map(({ partKey }) => partKey))];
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

/** These parts, each through the first component that has a gap, in order of name. */
export async function partsWithGaps(db, partKeys) {
  const firsts = await selectAll(partKeys, (keys) =>
    componentsWithGap(db)
      .select((column) => column.fn.min('components.id').as('id'))
      .where('partKey', 'in', keys)
      .groupBy(['partKey', 'missingFields']),
  );
  const rows = await selectAll(
    firsts.map(({ id }) => id),
    (ids) => liveComponents(db).select(PART_COLUMNS).where('components.id', 'in', ids),
  );
  const label = ({ partName, partCode }) => `${partName} ${partCode}`;
  const { compare } = new Intl.Collator('en', { numeric: true });
  return [...groupBy(rows, ({ partKey }) => partKey).values()]
    .map((alike) => ({
      ...alike[0],
      fields: fieldsOf(alike.map(({ missingFields }) => missingFields)),
    }))
    .sort((a, b) => compare(label(a), label(b)));
}

/** Those of these requests that ask for something still missing, each with only those `fields`. */
export async function stillNeeded(db, requests) {
  const parts = await partsWithGaps(
    db,
    requests.map(({ partKey }) => partKey),
  );
  const missing = new Map(parts.map(({ partKey, fields }) => [partKey, fields]));
  return requests
    .map((request) => ({
      ...request,
      fields: request.fields.filter((field) => missing.get(request.partKey)?.includes(field)),
    }))
    .filter(({ fields }) => fields.length > 0);
}

/** Gives a function from part key to the number of SKUs that its gap holds back. */
export async function loadSkuCounts(db, partKeys) {
  const steps = await loadPartSteps(db, partKeys);
  return (partKey) => steps.get(partKey)?.skuCount ?? 0;
}

/** False only when the part is in use, and every pack with it, archived or not, is known not to touch food. */
export async function mayTouchFood(db, partKey) {
  const packs = await db
    .selectFrom('components')
    .innerJoin('skus', 'skus.id', 'skuId')
    .select('foodContact')
    .distinct()
    .where('partKey', '=', partKey)
    .where('retiredAt', 'is', null)
    .execute();
  return packs.length !== 1 || packs[0].foodContact !== 0;
}

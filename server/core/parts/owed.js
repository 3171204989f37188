// What suppliers owe, read from the components' `owedFields`, which the findings writer keeps.
import { groupBy, precompiled, selectAll } from '../../platform/db/helpers.js';
import { notFound } from '../../platform/errors.js';

const owing = (db) => db.selectFrom('components').where('owedFields', 'is not', null);

const PART_COLUMNS = [
  'components.id as componentId',
  'skuId',
  'partKey',
  'components.name as partName',
  'partCode',
  'owedFields',
];

const fieldsOf = (lists) => [...new Set(lists.flatMap((list) => JSON.parse(list ?? '[]')))];

const nextOwedList = precompiled((db, partKey, after) =>
  owing(db)
    .select('owedFields')
    .where('partKey', '=', partKey)
    .where('owedFields', '>', after)
    .orderBy('owedFields')
    .limit(1),
);

/** Steps from one distinct list to the next, so a part in 100,000 SKUs costs no more than in two. */
async function owedListsOf(db, partKey, after = '') {
  const [next] = await nextOwedList(db, partKey, after);
  return next ? [next.owedFields, ...(await owedListsOf(db, partKey, next.owedFields))] : [];
}

/** All that is owed for a part, in any SKU. */
export const owedFieldsOf = async (db, partKey) => fieldsOf(await owedListsOf(db, partKey));

const partRows = precompiled((db, workspaceId, componentId) =>
  db
    .selectFrom('components')
    .innerJoin('skus', 'skus.id', 'skuId')
    .select([...PART_COLUMNS, 'material', 'supplierId', 'listedFields'])
    .where('components.id', '=', componentId)
    .where('components.workspaceId', '=', workspaceId)
    .where('retiredAt', 'is', null)
    .where('archivedAt', 'is', null),
);

/** A component's part. Its `fields` are all that is owed for it in any SKU, this one's first. */
export async function requirePart(db, workspaceId, componentId) {
  const [row] = await partRows(db, workspaceId, componentId);
  if (!row) throw notFound();
  const { owedFields, listedFields, ...part } = row;
  const fields = fieldsOf([owedFields, ...(await owedListsOf(db, part.partKey))]);
  return { ...part, fields, listedFields: JSON.parse(listedFields) };
}

/** The keys of the parts for which a supplier owes something. */
export async function partKeysOwedBy(db, supplierId) {
  const partKeys = new Set();
  for (let after = ''; ;) {
    const page = await owing(db)
      .select('partKey')
      .where('supplierId', '=', supplierId)
      .where('partKey', '>', after)
      .orderBy('partKey')
      .limit(200)
      .execute();
    if (page.length === 0) return [...partKeys];
    for (const { partKey } of page) partKeys.add(partKey);
    after = page.at(-1).partKey;
  }
}

/** Those of these parts for which something is owed, each with those `fields`, in order of name. */
export async function partsOwing(db, partKeys) {
  const firsts = await selectAll(partKeys, (keys) =>
    owing(db)
      .select(({ fn }) => fn.min('id').as('id'))
      .where('partKey', 'in', keys)
      .groupBy(['partKey', 'owedFields']),
  );
  const rows = await selectAll(
    firsts.map(({ id }) => id),
    (ids) => db.selectFrom('components').select(PART_COLUMNS).where('id', 'in', ids),
  );
  const label = ({ partName, partCode }) => `${partName} ${partCode}`;
  const { compare } = new Intl.Collator('en', { numeric: true });
  return [...groupBy(rows, ({ partKey }) => partKey).values()]
    .map((alike) => ({ ...alike[0], fields: fieldsOf(alike.map(({ owedFields }) => owedFields)) }))
    .sort((a, b) => compare(label(a), label(b)));
}

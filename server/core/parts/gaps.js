import { sql } from 'kysely';
import { selectingAll } from '../../platform/db/helpers.js';

const gapRows = selectingAll((db, keys) =>
  db
    .with('asked(partKey)', () => sql`(values ${sql.join(keys.map((key) => sql`(${key})`))})`)
    .selectFrom('asked')
    .leftJoin('partSteps', 'subject', 'partKey')
    .select(({ exists, selectFrom }) => [
      'partKey',
      'skuCount',
      exists(
        selectFrom('components')
          .select('id')
          .whereRef('components.partKey', '=', 'asked.partKey')
          .where('owedFields', 'is not', null),
      ).as('isOwed'),
    ]),
);

/**
 * By part key, how many SKUs its gap holds back and whether anything is owed for it, as
 * `{ skuCount, isOwed }`. One row settles a part, in however many SKUs.
 */
export async function gapsOfParts(db, partKeys) {
  const gaps = new Map();
  for (const { partKey, skuCount, isOwed } of await gapRows(db, partKeys))
    gaps.set(partKey, { skuCount: skuCount ?? 0, isOwed: Boolean(isOwed) });
  return gaps;
}

import { sql } from 'kysely';
import { selectingAll } from '../../platform/db/helpers.js';

const owingRows = selectingAll((db, keys) =>
  db
    .with('asked(partKey)', () => sql`(values ${sql.join(keys.map((key) => sql`(${key})`))})`)
    .selectFrom('asked')
    .select('partKey')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('components')
          .select('id')
          .whereRef('components.partKey', '=', 'asked.partKey')
          .where('owedFields', 'is not', null),
      ),
    ),
);

/** Those of these parts for which anything is owed. One row settles a part, in however many SKUs. */
export async function partKeysOwingAmong(db, partKeys) {
  const rows = await owingRows(db, partKeys);
  return new Set(rows.map(({ partKey }) => partKey));
}

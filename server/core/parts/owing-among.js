import { sql } from 'kysely';
import { selectAll } from '../../platform/db/helpers.js';

/** Those of these parts for which anything is owed. One row settles a part, in however many SKUs. */
export async function partKeysOwingAmong(db, partKeys) {
  const rows = await selectAll(partKeys, (keys) =>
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
  return new Set(rows.map(({ partKey }) => partKey));
}

import { matchKey } from '@packaging-tracker/rules/codes';
import { selectAll } from '../platform/db/helpers.js';

/** The stored SKUs that have these codes, archived ones too, by `matchKey` of their code. */
export async function skusByCode(db, workspaceId, codes) {
  const rows = await selectAll(new Set(codes.map(matchKey)), (keys) =>
    db
      .selectFrom('skus')
      .selectAll()
      .where('workspaceId', '=', workspaceId)
      .where('codeKey', 'in', keys),
  );
  return new Map(rows.map((row) => [row.codeKey, row]));
}

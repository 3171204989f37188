import {
  findLabel,
  indexSkus,
  labelKeys,
  MOST_OF_ONE_STEM,
} from '@packaging-tracker/rules/labels/match';
import { liveSkus, presentSku } from './queries.js';

/**
 * The indexes narrow the portfolio to a few SKUs, and the phone's own matcher chooses among them.
 * Gives `{ skus, certain }`.
 */
export async function lookUpLabel({ db }, workspace, { payload, symbology }) {
  const skus = liveSkus(db, workspace.id);
  const withGtins = db
    .selectFrom('skuGtins')
    .innerJoin('skus', 'skus.id', 'skuId')
    .selectAll('skus')
    .where('skuGtins.workspaceId', '=', workspace.id)
    .where('archivedAt', 'is', null);
  const queries = {
    payloads: (keys) => skus.where('qrPayload', 'in', keys),
    codes: (keys) => skus.where('codeKey', 'in', keys),
    gtins: (keys) => withGtins.where('gtin', 'in', keys),
    stems: ([stem]) =>
      withGtins
        .where((is) => is.between('gtin', stem.padEnd(14, '0'), stem.padEnd(14, '9')))
        .limit(MOST_OF_ONE_STEM + 1),
  };
  const candidates = new Map();
  for (const [field, keys] of Object.entries(labelKeys(payload, symbology))) {
    if (keys.length === 0) continue;
    for (const row of await queries[field](keys).execute()) {
      candidates.set(row.id, presentSku(row, workspace.assessedOn));
    }
  }
  return findLabel(indexSkus(candidates.values()), payload, symbology);
}

import { indexSkus, labelSearches, matchLabel } from '@packaging-tracker/rules/labels/match';
import { liveSkus, presentSku } from './queries.js';

/** The indexes narrow the portfolio to a few SKUs, and the phone's own matcher chooses among them. */
export async function lookUpLabel({ db }, workspace, { payload, symbology }) {
  const searches = labelSearches(payload, symbology);
  const skus = liveSkus(db, workspace.id);
  const queries = {
    payloads: (keys) => skus.where('qrPayload', 'in', keys),
    codes: (keys) => skus.where('codeKey', 'in', keys),
    gtins: (keys) =>
      db
        .selectFrom('skuGtins')
        .innerJoin('skus', 'skus.id', 'skuId')
        .selectAll('skus')
        .where('gtin', 'in', keys)
        .where('skuGtins.workspaceId', '=', workspace.id)
        .where('archivedAt', 'is', null),
  };
  const candidates = new Map();
  for (const [field, queryFor] of Object.entries(queries)) {
    const keys = searches.flatMap((search) => search[field]);
    if (keys.length === 0) continue;
    for (const row of await queryFor(keys).execute()) {
      candidates.set(row.id, presentSku(row, workspace.assessedOn));
    }
  }
  return matchLabel(indexSkus(candidates.values()), payload, symbology);
}

import { statusesOf } from '@packaging-tracker/rules/documents/versions';
import { chunksOf, groupBy } from '../platform/db/helpers.js';

/** Brings the statuses of one SKU's rows up to date in memory, and gives those that changed. */
export function restate(rows, isWithdrawn = () => false) {
  const statuses = statusesOf(
    rows.map((row) => ({ ...row, withdrawn: row.status === 'withdrawn' || isWithdrawn(row) })),
  );
  const changed = rows.filter((row, index) => row.status !== statuses[index]);
  rows.forEach((row, index) => (row.status = statuses[index]));
  return changed;
}

export async function storeStatuses(db, rows) {
  for (const [status, alike] of groupBy(rows, (row) => row.status)) {
    for (const ids of chunksOf(alike.map(({ id }) => id))) {
      await db.updateTable('documents').set({ status }).where('id', 'in', ids).execute();
    }
  }
}

export function recordInHistory(change, event, row) {
  const { id: documentId, kind, title, version, language, component, issuedOn } = row;
  const detail = { documentId, kind, title, version, language, component, draft: !issuedOn };
  change.record(row.skuId, event, detail);
}

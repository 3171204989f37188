import { selectingAll } from '../platform/db/helpers.js';

/** By supplier id, how many parts were asked about, got no answer in time, and are still owed for. */
export async function overdueCounts(db, workspaceId) {
  const rows = await db
    .selectFrom('requests')
    .select(({ fn }) => ['supplierId', fn.countAll().as('count')])
    .where('workspaceId', '=', workspaceId)
    .where('overdue', 'is not', null)
    .groupBy('supplierId')
    .execute();
  return new Map(rows.map(({ supplierId, count }) => [supplierId, Number(count)]));
}

/** A part that has been asked about again, or answered for late, is no longer overdue. */
export const clearOverdue = selectingAll((db, partKeys) =>
  db
    .updateTable('requests')
    .set({ overdue: null })
    .where('partKey', 'in', partKeys)
    .where('overdue', 'is not', null),
);

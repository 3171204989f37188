import { OFFLINE_STATUSES } from '@packaging-tracker/rules/documents/shelf';
import { inSnapshot } from '../platform/db/helpers.js';
import { detailSkus } from '../core/skus/detail.js';
import { liveSkus } from '../core/skus/queries.js';

/**
 * Many SKUs in full, as they all stood at one moment, by code. Ids that are not the workspace's
 * are left out.
 */
export const skuDetails = (context, ids, caller) =>
  inSnapshot(context.db, async (db) => {
    const rows = await liveSkusAmong(db, caller.workspace.id, ids).selectAll().execute();
    rows.sort((a, b) => (a.codeKey < b.codeKey ? -1 : 1));
    return detailSkus({ ...context, db }, rows, caller);
  });

// Comparing an expression keeps SQLite from walking the workspace instead of fetching by id.
const liveSkusAmong = (db, workspaceId, ids) =>
  db
    .selectFrom('skus')
    .where('id', 'in', ids)
    .where((is) => is(is.cast('workspaceId', 'text'), '=', workspaceId))
    .where('archivedAt', 'is', null);

/** What a phone would download to keep these SKUs, or with none named all, offline. */
export function offlineSize(context, workspaceId, skuIds) {
  return inSnapshot(context.db, async (db) => {
    const skus = skuIds
      ? liveSkusAmong(db, workspaceId, skuIds)
      : liveSkus(db, workspaceId).clearSelect();
    const files = db
      .selectFrom('documents')
      .select(['fileKey', 'bytes'])
      .distinct()
      .where('skuId', 'in', skus.select('id'))
      .where('status', 'in', OFFLINE_STATUSES);
    const { skuCount } = await skus.select(db.fn.countAll().as('skuCount')).executeTakeFirst();
    const { fileCount, bytes } = await db
      .selectFrom(files.as('files'))
      .select([db.fn.countAll().as('fileCount'), db.fn.sum('bytes').as('bytes')])
      .executeTakeFirst();
    return { skuCount: Number(skuCount), fileCount: Number(fileCount), bytes: Number(bytes) };
  });
}

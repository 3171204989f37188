import { OFFLINE_STATUSES } from '@packaging-tracker/rules/documents/shelf';
import { inSnapshot } from '../../platform/db/helpers.js';
import { liveSkus } from './queries.js';

// Comparing an expression keeps SQLite from walking the workspace instead of fetching by id.
const liveSkusWithIds = (db, workspaceId, ids) =>
  db
    .selectFrom('skus')
    .where('id', 'in', ids)
    .where((is) => is(is.cast('workspaceId', 'text'), '=', workspaceId))
    .where('archivedAt', 'is', null);

/** What a phone would download to keep these SKUs, or with none named all, offline. */
export function offlineSize(context, workspaceId, skuIds) {
  return inSnapshot(context.db, async (db) => {
    const skus = skuIds
      ? liveSkusWithIds(db, workspaceId, skuIds)
      : liveSkus(db, workspaceId).clearSelect();
    const partKeys = db
      .selectFrom('components')
      .select('partKey')
      .where('skuId', 'in', skus.select('id'))
      .where('retiredAt', 'is', null);
    const kept = db
      .selectFrom('documents')
      .select(['fileKey', 'bytes'])
      .where('status', 'in', OFFLINE_STATUSES);
    const files = kept
      .where('skuId', 'in', skus.select('id'))
      .union(kept.where('partKey', 'in', partKeys));
    const { skuCount } = await skus.select(db.fn.countAll().as('skuCount')).executeTakeFirst();
    const { fileCount, bytes } = await db
      .selectFrom(files.as('files'))
      .select([db.fn.countAll().as('fileCount'), db.fn.sum('bytes').as('bytes')])
      .executeTakeFirst();
    return { skuCount: Number(skuCount), fileCount: Number(fileCount), bytes: Number(bytes) };
  });
}

import { Refusal } from '../../platform/errors.js';
import { decodeCursor, encodeCursor, pageOf } from '../../platform/paging.js';
import { presentListRows } from './list-rows.js';

function revisionIn(token, workspace) {
  const [epoch, revision] = decodeCursor(token, ['string', 'integer']);
  if (epoch !== workspace.syncEpoch || revision > workspace.revision) {
    throw new Refusal(410, 'common:errors.sync_afresh');
  }
  return revision;
}

const changedRows = (db, workspaceId, { sinceRevision, place, limit }) =>
  db
    .selectFrom('skus')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(({ eb, refTuple, tuple }) =>
      place
        ? eb(refTuple('revision', 'id'), '>', tuple(place[1], place[2]))
        : eb('revision', '>', sinceRevision),
    )
    .orderBy('revision')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

/**
 * SKUs in the order in which they last changed. One that changes while a phone is paging moves to
 * the end, so none is missed; and `workspace` was read before the rows, so its revision is safe to
 * resume from.
 */
export async function syncSkus({ db }, workspace, { since, cursor, limit }) {
  const sinceRevision = since ? revisionIn(since, workspace) : 0;
  const place = decodeCursor(cursor, ['string', 'integer', 'string']);
  if (place) revisionIn(cursor, { ...workspace, revision: Infinity });
  const hasAll = !place && sinceRevision === workspace.revision;
  const rows = hasAll ? [] : await changedRows(db, workspace.id, { sinceRevision, place, limit });
  const { items, nextCursor } = pageOf(rows, limit, (row) => [
    workspace.syncEpoch,
    row.revision,
    row.id,
  ]);
  return {
    items: await presentListRows(
      db,
      items.filter((row) => !row.archivedAt),
      workspace.assessedOn,
    ),
    removed: items.filter((row) => row.archivedAt).map((row) => row.id),
    nextCursor,
    syncToken: nextCursor ? undefined : encodeCursor([workspace.syncEpoch, workspace.revision]),
  };
}

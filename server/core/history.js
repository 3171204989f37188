import { decodeCursor, pageOf } from '../platform/paging.js';
import { requireSku } from './skus/queries.js';

/** A SKU's own events, and those of each part up to when it stopped using it, newest first. */
export async function skuHistory({ db }, workspaceId, skuId, { cursor, limit }) {
  await requireSku(db, workspaceId, skuId);
  const place = decodeCursor(cursor, ['string', 'string']);
  const columns = ['events.id', 'kind', 'detail', 'at'];
  const ofParts = db
    .selectFrom('components')
    .innerJoin('events', 'subject', 'partKey')
    .select(columns)
    .where('skuId', '=', skuId)
    .where((is) => is('retiredAt', 'is', null).or('at', '<=', is.ref('retiredAt')));
  const events = db
    .selectFrom('events')
    .select(columns)
    .where('subject', '=', skuId)
    .union(ofParts);
  const rows = await db
    .selectFrom(events.as('history'))
    .selectAll()
    .$if(Boolean(place), (query) =>
      query.where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(...place))),
    )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(
    rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) })),
    limit,
    (row) => [row.at, row.id],
  );
}

import { may } from '@packaging-tracker/rules/roles';
import { decodeCursor, pageOf } from '../platform/paging.js';
import { anyObject, instant, listOf, object, text } from '../platform/schemas.js';
import { withAuthors } from './authors.js';
import { requireSku } from './skus/queries.js';

export const HISTORY_PAGE = 100;

export const historySchema = listOf(
  object({ id: text, kind: text, detail: anyObject, at: instant }),
);

export const PACK_EVENT = 'pack_shared';

/** An event that holds its author's id is given their name as it is now, or none once erased. */
async function withAuthorNames(db, events) {
  const details = await withAuthors(
    db,
    events.map(({ detail }) => detail),
  );
  return events.map((event, index) => {
    const { createdBy, ...detail } = details[index];
    return event.detail.authorId
      ? { ...event, detail: { ...detail, author: createdBy?.name ?? null } }
      : event;
  });
}

/** A SKU's own events, and those of each part up to when it stopped using it, newest first. */
export async function skuHistory({ db }, workspaceId, skuId, { cursor, limit }, role) {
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
    .$if(!may(role, 'seeSharing'), (query) => query.where('kind', '!=', PACK_EVENT))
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
    await withAuthorNames(
      db,
      rows.map((row) => ({ ...row, detail: JSON.parse(row.detail) })),
    ),
    limit,
    (row) => [row.at, row.id],
  );
}

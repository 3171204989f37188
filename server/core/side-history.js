import { insertAll } from '../platform/db/helpers.js';
import { newId } from '../platform/ids.js';

// What is done with a SKU without changing it belongs in its history, but raises no revision:
// phones have nothing to sync, and reports stay current.

/** Adds `{ skuId, detail }` events of one kind. */
export const addToHistory = (db, { workspaceId, kind, at }, events) =>
  insertAll(
    db,
    'events',
    events.map(({ skuId, detail }) => ({
      id: newId(),
      workspaceId,
      subject: skuId,
      kind,
      detail: JSON.stringify(detail),
      at,
    })),
  );

/** Takes back these SKUs' events of one kind whose detail names `id`. */
export const removeFromHistory = (db, { skuIds, kind, id }) =>
  db
    .deleteFrom('events')
    .where('subject', 'in', skuIds)
    .where('kind', '=', kind)
    .where('detail', 'like', `%"${id}"%`)
    .execute();

// What requests do when their parts or suppliers change.
import { searchTextOf } from '@packaging-tracker/rules/requests/search';
import { nextReview } from '@packaging-tracker/rules/requests/states';
import { partMayTouchFood } from '../core/parts/queries.js';
import { componentsBySku } from '../core/skus/queries.js';
import { selectAll, upsertAll } from '../platform/db/helpers.js';
import { reopenFoodResults } from './answer-evidence.js';
import { findLink, tellAuthor } from './links.js';
import { readRequest, requestRows, saveRequests, updateProgress, withEvent } from './rows.js';

/** Answers that passed because no pack touched food go back to review once one may. */
export async function reopenForFoodContact(change, skuIds) {
  const { trx, workspaceId } = change;
  const anyAtAll = requestRows(trx)
    .where('workspaceId', '=', workspaceId)
    .where('nonFoodOnly', '=', 1);
  if (skuIds.length === 0 || !(await anyAtAll.limit(1).executeTakeFirst())) return;
  const components = [...(await componentsBySku(trx, skuIds)).values()].flat();
  const rows = await selectAll(new Set(components.map(({ partKey }) => partKey)), (keys) =>
    requestRows(trx).where('partKey', 'in', keys).where('nonFoodOnly', '=', 1),
  );
  for (const request of rows.map(readRequest)) {
    if (!(await partMayTouchFood(trx, request.partKey))) continue;
    await reopenFoodResults(change, request);
    const link = await findLink(trx, 'id', request.linkId);
    const reopened = {
      ...request,
      review: nextReview(request.review, 'reopen'),
      nonFoodOnly: null,
    };
    await saveRequests(change, link, [withEvent(reopened, 'reopened', change.now)]);
    await tellAuthor(change.context, link, 'reopened', [request]);
  }
}

export async function followMergedParts(change, from, to) {
  const moved = await change.trx
    .updateTable('requests')
    .set(({ eb, val }) => ({ partKey: to, mergedFrom: eb('mergedFrom', '||', val(from)) }))
    .where('partKey', '=', from)
    .returning('id')
    .execute();
  if (moved.length > 0) await updateProgress(change, [from, to]);
}

export async function followMergedSuppliers({ trx, workspaceId }, from, into) {
  await trx
    .updateTable('answerLinks')
    .set({ supplierId: into.id })
    .where('supplierId', '=', from.id)
    .execute();
  const rows = await requestRows(trx)
    .where('workspaceId', '=', workspaceId)
    .where('supplierId', '=', from.id)
    .execute();
  const moved = rows.map((row) => ({
    ...row,
    supplierId: into.id,
    mergedFrom: row.mergedFrom + from.id,
    searchText: searchTextOf({ ...row, supplierName: into.name }),
  }));
  await upsertAll(trx, 'requests', moved, ['id']);
}

import { findSku } from '../core/skus/queries.js';
import { notifyMembers } from '../notifications/notify.js';

/** One notice, however many SKUs it is about. `first` is one of them. */
function tellMembers(change, name, first, count, more) {
  const { code, name: skuName, id } = first;
  return notifyMembers(change.context, {
    workspaceId: change.workspaceId,
    message: `documents:notifications.${count === 1 ? name : `${name}Many`}`,
    ...(count === 1 ? { targetType: 'sku', targetId: id } : { targetType: 'portfolio' }),
    ...more,
    values: { code, name: skuName, count, ...more?.values },
  });
}

/** Drafts and backdated versions are no news. */
export async function announceIssuedDocs(change, created) {
  const issued = created.filter(({ kind, status }) => kind === 'doc' && status === 'current');
  if (issued.length === 0) return;
  const count = new Set(issued.map(({ skuId }) => skuId)).size;
  await tellMembers(change, 'issued', await findSku(change.trx, issued[0].skuId), count);
}

export const announceLapses = (change, { lastDay, skus }) =>
  tellMembers(change, 'lapsed', skus[0], skus.length, {
    values: { date: lastDay },
    onceKey: `lapsed ${change.workspaceId} ${lastDay}`,
  });

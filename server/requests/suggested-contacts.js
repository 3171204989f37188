import { groupBy, selectAll } from '../platform/db/helpers.js';

/** By supplier id, the contacts that were named on their pages in place of ours, newest first. */
export async function suggestedContacts(db, workspaceId, supplierIds) {
  const links = await selectAll(supplierIds, (ids) =>
    db
      .selectFrom('answerLinks')
      .select(['supplierId', 'referrals'])
      .where('workspaceId', '=', workspaceId)
      .where('supplierId', 'in', ids)
      .where('referrals', '<>', '[]'),
  );
  const contacts = links
    .flatMap(({ supplierId, referrals }) =>
      JSON.parse(referrals).map((contact) => ({ supplierId, ...contact })),
    )
    .sort((a, b) => b.at.localeCompare(a.at));
  return groupBy(contacts, ({ supplierId }) => supplierId);
}

/** The withdrawn documents with this file keep its hash, and no longer keep it in the store. */
export const eraseWithdrawnFile = ({ trx, workspaceId, now }, fileKey) =>
  trx
    .updateTable('documents')
    .set({ erasedAt: now })
    .where('fileKey', '=', fileKey)
    .where('workspaceId', '=', workspaceId)
    .where('status', '=', 'withdrawn')
    .where('erasedAt', 'is', null)
    .execute();

import { required } from '../db/columns.js';

// A phone may send a photo again long after it was deleted, so the ids of deleted photos are kept.
export async function up(db) {
  await db.schema
    .createTable('deletedPhotos')
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('deletedPhotos_key', ['workspaceId', 'id'])
    .execute();

  const deletions = await db
    .selectFrom('events')
    .select(['workspaceId', 'detail'])
    .where('kind', '=', 'photo_deleted')
    .execute();
  for (const { workspaceId, detail } of deletions) {
    await db
      .insertInto('deletedPhotos')
      .values({ workspaceId, id: JSON.parse(detail).photoId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

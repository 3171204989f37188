import { addIndex, link, primary, required } from '../db/columns.js';

export async function up(db) {
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primary)
    .addColumn('workspaceId', 'text', link('workspaces'))
    .addColumn('skuId', 'text', link('skus'))
    .addColumn('authorId', 'text', link('users'))
    .addColumn('fileKey', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('caption', 'text')
    .addColumn('takenAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'photos', 'sku', ['skuId']);
  await addIndex(db, 'photos', 'file', ['workspaceId', 'fileKey']);
}
